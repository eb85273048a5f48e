export const colors = {
  background: '#0B0C0D',
  card: '#1D1F22',
  cardRaised: '#26282C',
  cardPressed: '#2E3135',
  cardSunken: '#131416',
  cardInverse: '#F4F2ED',
  outline: '#3B3E44',

  textPrimary: '#F5F6F7',
  textSecondary: '#A6ABB3',
  textPrimaryInverse: '#0B0C0D',
  textSecondaryInverse: '#5C5A55',

  /** Squeeze work and the primary action. */
  accent: '#FF8A34',
  /** Release work. */
  release: '#7DB4FF',
  /** `accent` and `release`, darkened for drawings on `cardInverse`. */
  accentInverse: '#C9580A',
  releaseInverse: '#2F6BC8',

  /** Reserved for "see a professional", errors and destructive actions. */
  danger: '#FF8F87',
  dangerBackground: '#3D1B18',

  /** The unfilled part of a ring or bar on a coloured block. */
  trackInverse: 'rgba(11, 12, 13, 0.15)',
  transparent: 'transparent',
} as const;
