import { colors, radii, sizes, spacing } from '@plinth/tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SurfaceContext } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_COLUMN_COUNT = 6;
const CELL_GAP = spacing.sm;

interface ScalePickerProps {
  /** Names the scale for screen readers: "Pain" gives "Pain 3 of 10". */
  label: string;
  minimum: number;
  maximum: number;
  value: number | null;
  onChange: (value: number) => void;
}

/** A radio group of whole numbers that spans the screen's content width. */
export function ScalePicker({ label, minimum, maximum, value, onChange }: ScalePickerProps) {
  const options = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);
  const gridWidth = useWindowDimensions().width - 2 * spacing.xl + CELL_GAP;
  const fittingColumnCount = Math.floor(gridWidth / (sizes.touchTarget + CELL_GAP));
  const rowCount = Math.ceil(options.length / Math.min(fittingColumnCount, MAX_COLUMN_COUNT));
  const columnCount = Math.ceil(options.length / rowCount);
  // Rounded down, so that floating-point error cannot wrap the last cell of a row.
  const cellWidth = Math.floor(1000 / columnCount) / 10;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={option} style={[styles.cell, { width: `${cellWidth}%` }]}>
          <Touchable
            role="radio"
            aria-label={`${label} ${option} of ${maximum}`}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, option === value && styles.selected]}
          >
            <SurfaceContext value={option === value ? 'accent' : 'card'}>
              <Text variant="numberSmall">{option}</Text>
            </SurfaceContext>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_GAP / 2 },
  cell: { padding: CELL_GAP / 2 },
  option: {
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent },
});
