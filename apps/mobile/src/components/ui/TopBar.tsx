import { sizes, spacing } from '@plinth/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TopBarProps {
  /** The Back button is hidden when this is undefined. */
  onBack?: () => void;
  /** The Cancel button is hidden when this is undefined. */
  onCancel?: () => void;
  eyebrow?: string;
  children?: ReactNode;
}

export function TopBar({ onBack, onCancel, eyebrow, children }: TopBarProps) {
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      {children}
      {eyebrow !== undefined && (
        <Text variant="eyebrow" color="secondary" style={styles.eyebrow}>
          {eyebrow}
        </Text>
      )}
      {onCancel && <IconButton icon="close" label="Cancel" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.xl,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  eyebrow: { flex: 1 },
});
