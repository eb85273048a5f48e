import { radii, sizes, spacing } from '@plinth/tokens';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { type ContentColor, type Surface, SurfaceContext, SURFACES } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { surface: 'accent', color: 'primary' },
  release: { surface: 'release', color: 'primary' },
  inverse: { surface: 'inverse', color: 'primary' },
  secondary: { surface: 'raised', color: 'primary' },
  /** For use inside a coloured or cream block. */
  dark: { surface: 'dark', color: 'primary' },
  destructive: { surface: 'danger', color: 'danger' },
  text: { surface: 'card', color: 'secondary' },
} satisfies Record<string, { surface: Surface; color: ContentColor }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const { surface, color } = VARIANTS[variant];
  const fillStyle = { backgroundColor: SURFACES[surface].background };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, variant === 'text' ? styles.textButton : fillStyle, style]}
    >
      <SurfaceContext value={surface}>
        {isLoading ? <Spinner /> : icon && <Icon name={icon} size={20} color={color} />}
        <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
          {label}
        </Text>
      </SurfaceContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  textButton: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
