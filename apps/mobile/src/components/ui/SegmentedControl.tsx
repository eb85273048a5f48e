import { colors, radii, sizes, spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { SurfaceContext } from './surface';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option extends string> {
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

/** Wraps when large text makes the options wider than the screen. */
export function SegmentedControl<Option extends string>(props: SegmentedControlProps<Option>) {
  return (
    <View role="tablist" style={styles.control}>
      {props.options.map((option) => {
        const isSelected = option === props.selectedOption;
        return (
          <Touchable
            key={option}
            role={TAB_ROLE}

            aria-label={option}
            aria-selected={isSelected}
            onPress={() => props.onSelect(option)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <SurfaceContext value={isSelected ? 'inverse' : 'card'}>
              <Text variant={isSelected ? 'captionStrong' : 'caption'}>{option}</Text>
            </SurfaceContext>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.cardInverse },
});
