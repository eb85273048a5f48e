import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RingArc } from './RingArc';
import { useSurfaceColors } from './surface';
import { useAnimatedRatio } from './useAnimatedRatio';

interface ProgressRingProps {
  /** From 0 to 1. */
  ratio: number;
  diameter: number;
  label: string;
  /** Centred inside the ring. */
  children: ReactNode;
}

export function ProgressRing({ ratio, diameter, label, children }: ProgressRingProps) {
  const { fill, track } = useSurfaceColors();
  const animatedRatio = useAnimatedRatio(ratio);
  return (
    <View accessible role="progressbar" aria-label={label}>
      <Canvas style={{ width: diameter, height: diameter }}>
        <RingArc diameter={diameter} ratio={animatedRatio} fillColor={fill} trackColor={track} />
      </Canvas>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
