import { typography } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { SurfaceContext, Text } from '../../../components/ui';

const VARIANTS_BY_SIZE = ['countdown', 'numberLarge'] as const;
const DIGIT_WIDTH_EM = 0.56;
/** The disc diameter that two digits need. */
const REQUIRED_DIAMETER_EM = 1.5;

interface CountdownProps {
  seconds: number;
  /** The smallest size of the disc behind the digits. */
  discDiameter: number;
  isDimmed: boolean;
}

/** Each digit has a cell of fixed width, because Oswald's digits are not tabular. */
export function Countdown({ seconds, discDiameter, isDimmed }: CountdownProps) {
  const variant =
    VARIANTS_BY_SIZE.find(
      (name) => typography[name].fontSize * REQUIRED_DIAMETER_EM <= discDiameter,
    ) ?? 'number';
  const cellStyle = { width: typography[variant].fontSize * DIGIT_WIDTH_EM };

  return (
    <SurfaceContext value={isDimmed ? 'card' : 'accent'}>
      <View style={styles.digits}>
        {[...String(seconds)].map((digit, index) => (
          <Text
            key={index}
            variant={variant}
            color="secondary"
            align="center"
            allowFontScaling={false}
            style={cellStyle}
          >
            {digit}
          </Text>
        ))}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({ digits: { flexDirection: 'row' } });
