import { colors, radii, sizes } from '@plinth/tokens';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { SurfaceContext } from './surface';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** When set, the button is a switch in this state. */
  isChecked?: boolean;
}

export function IconButton({ icon, label, onPress, isChecked }: IconButtonProps) {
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
      </SurfaceContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.cardRaised,
  },
});
