/** Renders the Plinth mark to the PNG files in apps/mobile/assets. */
import path from 'node:path';

import { colors } from '@plinth/tokens';

import { launchChromium } from './launchChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/assets');

/** `markRatio` is the width of the mark as a fraction of the image. */
const ICONS = [
  { fileName: 'icon.png', size: 1024, markRatio: 0.56, background: colors.background },
  { fileName: 'adaptive-icon.png', size: 1024, markRatio: 0.4, background: colors.transparent },
  { fileName: 'logo.png', size: 512, markRatio: 1, background: colors.transparent },
];

function createMarkSvg(markSize: number): string {
  return `<svg viewBox="0 0 56 56" width="${markSize}" height="${markSize}">
    <circle cx="28" cy="14.5" r="13" fill="${colors.accent}"/>
    <rect x="10" y="32.5" width="36" height="9" rx="4.5" fill="${colors.cardInverse}"/>
    <rect x="0" y="45.5" width="56" height="9" rx="4.5" fill="${colors.cardInverse}"/>
  </svg>`;
}

async function generateIcons() {
  const browser = await launchChromium();
  for (const { fileName, size, markRatio, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        ${createMarkSvg(size * markRatio)}
      </body>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
