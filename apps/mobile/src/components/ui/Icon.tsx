import Ionicons from '@expo/vector-icons/Ionicons';
import { sizes } from '@plinth/tokens';

import { type ContentColor, useContentColor } from './surface';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = sizes.icon, color = 'primary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useContentColor(color)} />;
}
