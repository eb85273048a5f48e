import { colors, radii, sizes, spacing } from '@plinth/tokens';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { SurfaceContext } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** By default only screen readers get the label. */
  isLabelVisible?: boolean;
  /** When set, the button is a switch in this state. */
  isChecked?: boolean;
}

export function IconButton({ icon, label, onPress, isLabelVisible, isChecked }: IconButtonProps) {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.button}
    >
      <SurfaceContext value="raised">
        <Icon name={icon} />
        {isLabelVisible && <Text variant="tabLabel">{label}</Text>}
      </SurfaceContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.cardRaised,
  },
});
