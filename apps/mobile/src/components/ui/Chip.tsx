import { colors, radii, sizes, spacing } from '@plinth/tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { SurfaceContext } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio' | 'tab';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps) {
  const state = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...state}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <SurfaceContext value={isSelected ? 'inverse' : 'card'}>
        {role === 'checkbox' && isSelected && <Icon name="checkmark" size={16} />}
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{label}</Text>
      </SurfaceContext>
    </Touchable>
  );
}

/** Lays chips out in a row that wraps. */
export function ChipGroup(props: Omit<ViewProps, 'style'>) {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.cardInverse, borderColor: colors.cardInverse },
});
