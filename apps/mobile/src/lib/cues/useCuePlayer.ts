import { isAudioEnabled } from '@plinth/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSettingsStore, useStores } from '../../state';
import { useServices } from '../services';
import { createCuePlayer, type CuePlayer } from './cuePlayer';

/** Longer than the end cue, which is still playing when the player screen unmounts. */
const RELEASE_DELAY_MS = 2500;

export function useCuePlayer(): CuePlayer {
  const services = useServices();
  const settingsStore = useStores().settings;
  const needsSounds = isAudioEnabled(useSettingsStore().settings);
  const [cuePlayer] = useState(() =>
    createCuePlayer(services, () => settingsStore.getState().settings),
  );

  useEffect(() => {
    if (needsSounds) cuePlayer.preloadSounds();
    // A sound that backgrounding cuts off would resume by itself unless its player is released.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') cuePlayer.releaseSounds();
      else if (needsSounds) cuePlayer.preloadSounds();
    });
    return () => subscription.remove();
  }, [cuePlayer, needsSounds]);

  useEffect(
    () => () => {
      setTimeout(cuePlayer.releaseSounds, RELEASE_DELAY_MS);
    },
    [cuePlayer],
  );

  return cuePlayer;
}
