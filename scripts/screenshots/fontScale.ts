import { fontFamilies, typography } from '@plinth/tokens';

/**
 * Returns CSS that enlarges reading text and eyebrows by `fontScale`. A browser has no system text
 * size, so this only approximates the layout on a phone.
 */
export function createFontScaleCss(fontScale: number): string {
  const { tabLabel, eyebrow } = typography;
  return Object.values(typography)
    .filter((style) => style === eyebrow || style.fontFamily !== fontFamilies.condensed)
    .filter((style) => style !== tabLabel)
    .map(
      ({ fontFamily, fontSize, lineHeight }) =>
        `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"] {
          font-size: ${fontSize * fontScale}px !important;
          line-height: ${lineHeight * fontScale}px !important;
        }`,
    )
    .join('\n');
}
