import { radii, sizes, spacing } from '@plinth/tokens';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type ContentColor, type Surface, SurfaceContext, SURFACES } from './surface';
import { Text } from './Text';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ContentColor;
  /** Shown in place of the icon tile. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  surface?: Surface;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  surface = 'card',
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const rowProps = {
    'aria-label': [title, subtitle].filter(Boolean).join(', '),
    style: [styles.row, { backgroundColor: SURFACES[surface].background }],
    ...accessibilityProps,
  };
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="secondary" />;
  const content = (
    <SurfaceContext value={surface}>
      {leading}
      {icon && (
        <Tile>
          <Icon name={icon} color={iconColor} />
        </Tile>
      )}
      <View style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </SurfaceContext>
  );

  return onPress ? (
    <Touchable onPress={onPress} {...rowProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.row - sizes.iconTile) / 2,
    borderRadius: radii.row,
  },
  labels: { flex: 1 },
});
