import { getDurationMs, getPhaseIndex, type PlayerState } from '@plinth/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createGuideSegments, getGuideFrame, type GuideFrame } from './guideMotion';

/**
 * Animates the player's position to the end of the session on the UI thread, so the guide moves on
 * through phases while the JS thread is busy. JS realigns it at each phase, pause and resume.
 */
export function useGuideFrame(state: PlayerState): DerivedValue<GuideFrame> {
  const [segments] = useState(() => createGuideSegments(state.timeline));
  const animatedPositionMs = useSharedValue(state.positionMs);
  const phaseIndex = getPhaseIndex(state);

  const alignAnimation = useEffectEvent(() => {
    if (state.status !== 'running') {
      animatedPositionMs.set(state.positionMs);
      return;
    }
    const durationMs = getDurationMs(state.timeline);
    const renderDelayMs = performance.now() - state.updatedAt.monotonicMs;
    const positionMs = Math.min(durationMs, state.positionMs + renderDelayMs);
    animatedPositionMs.set(positionMs);
    animatedPositionMs.set(
      withTiming(durationMs, {
        duration: durationMs - positionMs,
        easing: Easing.linear,
        // This animation is the guide's clock. `Guide` applies Reduce Motion to the disc.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  });

  useEffect(() => {
    alignAnimation();
  }, [phaseIndex, state.status]);

  return useDerivedValue(() => getGuideFrame(segments, animatedPositionMs.get()));
}
