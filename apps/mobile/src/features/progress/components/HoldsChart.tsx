import {
  countCalendarDays,
  countRangeDays,
  type DailyHold,
  type DateRange,
  MAX_HOLD_SECONDS,
} from '@plinth/domain';
import { colors, spacing } from '@plinth/tokens';
import { Canvas, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';

const PLOT_HEIGHT = 140;
const BAR_WIDTH_RATIO = 0.7;
const AXIS_SECONDS = [MAX_HOLD_SECONDS, MAX_HOLD_SECONDS / 2, 0];

function getPlotY(seconds: number): number {
  return PLOT_HEIGHT * (1 - seconds / MAX_HOLD_SECONDS);
}

export function HoldsChart({ holds, range }: { holds: DailyHold[]; range: DateRange }) {
  const [plotWidth, setPlotWidth] = useState(0);
  const { formatFullDate } = useDateFormatter();
  const dayWidth = plotWidth / countRangeDays(range);
  const gridPath = AXIS_SECONDS.map((seconds) => `M 0 ${getPlotY(seconds)} H ${plotWidth}`).join(
    ' ',
  );
  // One path for all bars, so that ten years of days are a single draw call.
  const barsPath = holds
    .map(({ localDate, seconds }) => {
      const x = (countCalendarDays(range.startDate, localDate) + 0.5) * dayWidth;
      return `M ${x} ${PLOT_HEIGHT} V ${getPlotY(seconds)}`;
    })
    .join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label="Bar chart of your longest hold on each day. The values are listed below."
      style={styles.chart}
    >
      <View style={styles.row}>
        <View style={styles.axis}>
          {AXIS_SECONDS.map((seconds) => (
            <Text key={seconds} variant="tabLabel" color="secondary" align="right">
              {seconds} s
            </Text>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          <Canvas style={styles.canvas}>
            <Path path={gridPath} style="stroke" strokeWidth={1} color={colors.outline} />
            <Path
              path={barsPath}
              style="stroke"
              strokeWidth={Math.max(1, dayWidth * BAR_WIDTH_RATIO)}
              color={colors.accent}
            />
          </Canvas>
        </View>
      </View>
      <Text variant="caption" color="secondary" align="center">
        {formatFullDate(range.startDate)} – {formatFullDate(range.endDate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  axis: { justifyContent: 'space-between' },
  // The padding centres the first and last axis labels on their grid lines.
  plot: { flex: 1, paddingVertical: spacing.sm },
  canvas: { height: PLOT_HEIGHT },
});
