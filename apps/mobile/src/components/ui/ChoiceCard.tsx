import { sizes, spacing } from '@plinth/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  description?: string;
  /** Defaults to the title followed by the description. */
  accessibilityLabel?: string;
  isSelected: boolean;
  selectedSurface?: 'accent' | 'inverse';
  trailing?: ReactNode;
  onPress: () => void;
}

/** One option of a radio group. */
export function ChoiceCard({
  title,
  description,
  accessibilityLabel,
  isSelected,
  selectedSurface = 'accent',
  trailing,
  onPress,
}: ChoiceCardProps) {
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel ?? [title, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Card surface={isSelected ? selectedSurface : 'card'} style={styles.card}>
        <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          {description !== undefined && (
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          )}
        </View>
        {trailing}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.answer,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
});
