import { motion } from '@plinth/tokens';
import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It has the button role by default and shrinks while pressed. */
export function Touchable({ role = 'button', onPress, disabled, style, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(target: number) {
    scale.set(withTiming(target, { duration: motion.fadeMs }));
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => animateScale(motion.pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[style, scaleStyle, disabled && !props['aria-busy'] && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
