import { radii, sizes } from '@plinth/tokens';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSurfaceColors } from './surface';
import { useAnimatedRatio } from './useAnimatedRatio';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  fillColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ ratio, label, fillColor, style }: ProgressBarProps) {
  const { fill, track } = useSurfaceColors();
  const animatedRatio = useAnimatedRatio(ratio);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(animatedRatio.get() - 1) * 100}%` }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(1, ratio) * 100)}
      style={[styles.track, { backgroundColor: track }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fillColor ?? fill }, offsetStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.progressStroke, borderRadius: radii.round, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radii.round },
});
