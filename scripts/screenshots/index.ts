/**
 * Walks the browser preview at each phone size and saves screenshots/<size>/<name>.png.
 * Usage: npm run screenshots -- [--size regular|small|largeText] [walk ...]
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '../launchChromium';
import { PHONES } from './phones';
import { createPreviewDriver, type PreviewDriver } from './previewDriver';
import { servePreview } from './previewServer';

interface WalkModule {
  walkScreens: (driver: PreviewDriver) => Promise<void>;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { size: { type: 'string', multiple: true, default: ['regular', 'small'] } },
});
const phones = PHONES.filter((phone) => values.size.includes(phone.name));
const walkNames =
  positionals.length > 0
    ? positionals
    : readdirSync(path.join(__dirname, 'walks')).map((fileName) => path.parse(fileName).name);

async function captureScreenshots() {
  const server = await servePreview();
  const browser = await launchChromium();
  try {
    for (const walkName of walkNames) {
      const { walkScreens } = (await import(`./walks/${walkName}.ts`)) as WalkModule;
      for (const phone of phones) {
        const driver = await createPreviewDriver(browser, server.url, phone);
        await walkScreens(driver).finally(driver.closePage);
        console.log(`Walked ${walkName} at size ${phone.name}`);
      }
    }
  } finally {
    await browser.close();
    server.stopServer();
  }
}

void captureScreenshots();
