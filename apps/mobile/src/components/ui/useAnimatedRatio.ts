import { motion } from '@plinth/tokens';
import { useEffect } from 'react';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Animates from 0 to `ratio` on mount, and from the previous value on each change. */
export function useAnimatedRatio(ratio: number): SharedValue<number> {
  const animatedRatio = useSharedValue(0);
  useEffect(() => {
    animatedRatio.set(withTiming(clamp(ratio, 0, 1), { duration: motion.sweepMs }));
  }, [animatedRatio, ratio]);
  return animatedRatio;
}
