export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tile: 14, row: 16, block: 26, round: 999 } as const;

/** Controls use these as minimum sizes, so that they grow with the system text size. */
export const sizes = {
  touchTarget: 48,
  button: 56,
  row: 64,
  answer: 72,
  iconTile: 44,
  icon: 22,
  progressStroke: 8,
  maxContentWidth: 600,
} as const;

export const motion = { fadeMs: 140, sweepMs: 500, pressedScale: 0.96 } as const;
