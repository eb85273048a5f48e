export const fontFamilies = {
  regular: 'Poppins_400Regular',
  semibold: 'Poppins_600SemiBold',
  condensed: 'Oswald_500Medium',
} as const;

/** Oswald clips its ascenders below this line height. */
const CONDENSED_LINE_HEIGHT_EM = 1.25;

function createCondensedStyle(fontSize: number) {
  return {
    fontFamily: fontFamilies.condensed,
    fontSize,
    lineHeight: Math.ceil(fontSize * CONDENSED_LINE_HEIGHT_EM),
  };
}

export const typography = {
  tabLabel: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 28 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 28 },
  titleLarge: { fontFamily: fontFamilies.semibold, fontSize: 24, lineHeight: 32 },
  eyebrow: { ...createCondensedStyle(13), letterSpacing: 1.5, textTransform: 'uppercase' },
  displaySmall: { ...createCondensedStyle(38), textTransform: 'uppercase' },
  display: { ...createCondensedStyle(48), textTransform: 'uppercase' },
  numberSmall: createCondensedStyle(22),
  number: createCondensedStyle(30),
  numberLarge: createCondensedStyle(56),
  countdown: createCondensedStyle(76),
} as const;
