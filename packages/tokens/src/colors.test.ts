import { colors } from './colors';

type ColorName = keyof typeof colors;

const DARK_BACKGROUNDS: ColorName[] = [
  'background',
  'cardSunken',
  'card',
  'cardRaised',
  'cardPressed',
  'dangerBackground',
];

/** The backgrounds on which each text colour is used. */
const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  ['textPrimary', DARK_BACKGROUNDS],
  ['textSecondary', [...DARK_BACKGROUNDS, 'outline']],
  ['accent', DARK_BACKGROUNDS],
  ['release', DARK_BACKGROUNDS],
  ['danger', DARK_BACKGROUNDS],
  ['textPrimaryInverse', ['accent', 'release', 'cardInverse', 'textSecondary']],
  ['textSecondaryInverse', ['cardInverse']],
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(name: ColorName): number {
  const readChannel = (offset: number) => {
    const value = parseInt(colors[name].slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function getContrastRatio(first: ColorName, second: ColorName): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(TEXT_BACKGROUNDS)('text in %s', (textColor, backgrounds) => {
  it.each(backgrounds)('has a contrast of at least 4.5 on %s', (background) => {
    expect(getContrastRatio(textColor, background)).toBeGreaterThanOrEqual(4.5);
  });
});

it.each<ColorName>(['accentInverse', 'releaseInverse'])(
  'a drawing in %s has a contrast of at least 3 on cardInverse',
  (color) => {
    expect(getContrastRatio(color, 'cardInverse')).toBeGreaterThanOrEqual(3);
  },
);
