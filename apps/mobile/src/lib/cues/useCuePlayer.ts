import { isAudioEnabled } from '@plinth/domain';
import { useEffect, useState } from 'react';

import { useSettingsStore, useStores } from '../../state';
import { useAppStateListener } from '../hooks/useAppStateListener';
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
  }, [cuePlayer, needsSounds]);

  // A sound that backgrounding cuts off would resume by itself unless its player is released.
  useAppStateListener((isActive) => {
    if (!isActive) cuePlayer.releaseSounds();
    else if (needsSounds) cuePlayer.preloadSounds();
  });

  useEffect(
    () => () => {
      setTimeout(cuePlayer.releaseSounds, RELEASE_DELAY_MS);
    },
    [cuePlayer],
  );

  return cuePlayer;
}
