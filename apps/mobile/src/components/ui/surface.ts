import { colors } from '@plinth/tokens';
import { createContext, use } from 'react';

export interface SurfaceColors {
  background: string;
  primary: string;
  secondary: string;
  /** The filled and unfilled parts of a ring or bar. */
  fill: string;
  track: string;
}

const ON_DARK = {
  primary: colors.textPrimary,
  secondary: colors.textSecondary,
  fill: colors.accent,
  track: colors.cardRaised,
};

const ON_LIGHT = {
  primary: colors.textPrimaryInverse,
  secondary: colors.textPrimaryInverse,
  fill: colors.textPrimaryInverse,
  track: colors.trackInverse,
};

export const SURFACES = {
  card: { ...ON_DARK, background: colors.card },
  raised: { ...ON_DARK, background: colors.cardRaised },
  dark: { ...ON_DARK, background: colors.background },
  danger: { ...ON_DARK, background: colors.dangerBackground, secondary: colors.textPrimary },
  accent: { ...ON_LIGHT, background: colors.accent },
  release: { ...ON_LIGHT, background: colors.release },
  inverse: { ...ON_LIGHT, background: colors.cardInverse, secondary: colors.textSecondaryInverse },
} satisfies Record<string, SurfaceColors>;

export type Surface = keyof typeof SURFACES;

/** Lets text, icons, rings and bars pick colours that are readable on the enclosing block. */
export const SurfaceContext = createContext<Surface>('card');

export function useSurfaceColors(): SurfaceColors {
  return SURFACES[use(SurfaceContext)];
}

export type ContentColor = 'primary' | 'secondary' | 'accent' | 'release' | 'danger';

export function useContentColor(color: ContentColor): string {
  const surfaceColors = useSurfaceColors();
  return color === 'primary' || color === 'secondary' ? surfaceColors[color] : colors[color];
}
