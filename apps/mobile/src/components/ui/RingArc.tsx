import { sizes } from '@plinth/tokens';
import { Circle, Path } from '@shopify/react-native-skia';
import type { DerivedValue } from 'react-native-reanimated';

interface RingArcProps {
  diameter: number;
  /** From 0 to 1, clockwise from the top. */
  ratio: DerivedValue<number>;
  fillColor: string | DerivedValue<string>;
  trackColor: string;
}

/** A progress ring for a square Skia canvas whose side is `diameter`. */
export function RingArc({ diameter, ratio, fillColor, trackColor }: RingArcProps) {
  const center = diameter / 2;
  const radius = center - sizes.progressStroke / 2;
  const halfArc = `A ${radius} ${radius} 0 0 1 ${center}`;
  const path = `M ${center} ${center - radius} ${halfArc} ${center + radius} ${halfArc} ${center - radius}`;
  const stroke = { style: 'stroke', strokeWidth: sizes.progressStroke } as const;

  return (
    <>
      <Circle cx={center} cy={center} r={radius} color={trackColor} {...stroke} />
      <Path path={path} end={ratio} color={fillColor} strokeCap="round" {...stroke} />
    </>
  );
}
