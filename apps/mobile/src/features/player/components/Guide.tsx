import { getPhaseSecondsLeft, type PlayerState } from '@plinth/domain';
import { colors } from '@plinth/tokens';
import { Canvas, Circle, DashPathEffect } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';

import { RingArc } from '../../../components/ui';
import { CONTRACTED_SCALE, OPEN_SCALE, RESTING_SCALE } from '../../../lib/cues/cueAppearance';
import { formatCount } from '../../../lib/format/numbers';
import { useGuideFrame } from '../useGuideFrame';
import { Countdown } from './Countdown';

const DISC_SCALES = [CONTRACTED_SCALE, RESTING_SCALE, OPEN_SCALE];
/** The disc's vertical offset at each of `DISC_SCALES`, as a fraction of the ring's radius. */
const DISC_OFFSETS = [-0.16, 0, 0.02];

interface GuideProps {
  state: PlayerState;
  diameter: number;
  isDimmed: boolean;
}

export function Guide({ state, diameter, isDimmed }: GuideProps) {
  const radius = diameter / 2;
  const isMotionReduced = useReducedMotion();
  const frame = useGuideFrame(state);
  const scale = useDerivedValue(() => (isMotionReduced ? RESTING_SCALE : frame.get().scale));
  const offset = useDerivedValue(
    () => interpolate(scale.get(), DISC_SCALES, DISC_OFFSETS) * radius,
  );
  const discRadius = useDerivedValue(() => scale.get() * radius);
  const discCenterY = useDerivedValue(() => radius + offset.get());
  const phaseRatio = useDerivedValue(() => frame.get().phaseRatio);
  const color = useDerivedValue(() => (isDimmed ? colors.outline : frame.get().color));
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const secondsLeft = getPhaseSecondsLeft(state);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(secondsLeft, 'second')} left in this phase`}
    >
      <Canvas style={{ width: diameter, height: diameter }}>
        <Circle cx={radius} cy={radius} r={radius - 1} color={colors.cardSunken} />
        <Circle
          cx={radius}
          cy={radius}
          r={radius * RESTING_SCALE - 1}
          color={colors.outline}
          style="stroke"
          strokeWidth={1.5}
        >
          <DashPathEffect intervals={[3, 7]} />
        </Circle>
        <Circle cx={radius} cy={discCenterY} r={discRadius} color={color} />
        <RingArc
          diameter={diameter}
          ratio={phaseRatio}
          fillColor={color}
          trackColor={isDimmed ? colors.card : colors.cardRaised}
        />
      </Canvas>
      <Animated.View
        testID="countdown"
        style={[StyleSheet.absoluteFill, styles.center, offsetStyle]}
      >
        <Countdown
          seconds={secondsLeft}
          discDiameter={diameter * CONTRACTED_SCALE}
          isDimmed={isDimmed}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
