import { getTransitionCue, isCheckpointDue, type Phase, type PlayerState } from '@plinth/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useCuePlayer } from '../../lib/cues/useCuePlayer';
import { createPlayerRunner } from './playerRunner';
import { useInterruptions } from './useInterruptions';
import { useKeepAwakeLock } from './useKeepAwakeLock';

export interface PlayerCallbacks {
  onCheckpoint?: (state: PlayerState) => void;
  /** Called exactly once, however playback ends. */
  onEnd: (state: PlayerState) => void;
}

/** Plays `phases` from mount, with cues. Later changes to `phases` are ignored. */
export function usePlayer(phases: Phase[], { onCheckpoint, onEnd }: PlayerCallbacks) {
  const [runner] = useState(() => createPlayerRunner(phases));
  const state = useStore(runner.store);
  const cuePlayer = useCuePlayer();

  // Called from the timer itself, so a cue never waits for a render.
  const handleTransition = useEffectEvent((nextState: PlayerState, previousState: PlayerState) => {
    const cue = getTransitionCue(previousState, nextState);
    if (cue) cuePlayer.playCue(cue);
    else if (nextState.status !== 'running') cuePlayer.cancelPulses();

    if (nextState.status === 'ended') onEnd(nextState);
    else if (isCheckpointDue(previousState, nextState)) onCheckpoint?.(nextState);
  });

  useEffect(() => {
    const unsubscribe = runner.store.subscribe((next, previous) =>
      handleTransition(next, previous),
    );
    runner.dispatchEvent('tick');
    return () => {
      unsubscribe();
      runner.stopTimer();
    };
  }, [runner]);

  useInterruptions(runner);
  useKeepAwakeLock(state.status === 'running');

  return { state, dispatchEvent: runner.dispatchEvent };
}
