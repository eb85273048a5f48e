import path from 'node:path';

import { motion } from '@plinth/tokens';
import type { Browser, Page } from 'playwright-core';

import { createFontScaleCss } from './fontScale';
import type { Phone } from './phones';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const START_TIME = new Date('2027-02-15T09:30:00Z');

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export type PreviewDriver = Awaited<ReturnType<typeof createPreviewDriver>>;

/** Runs in the page. Returns how many pixels of the visible scroll views lie outside the viewport. */
function getOverflowHeight(): number {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

export async function createPreviewDriver(browser: Browser, url: string, phone: Phone) {
  const { viewport, insets } = phone;
  const context = await browser.newContext({ viewport, locale: 'en-GB', timezoneId: 'UTC' });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.clock.install({ time: START_TIME });

  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') pageErrors.push(message.text());
  });

  const pressControl = (role: Role, name: Name) =>
    page.getByRole(role, { name, exact: true }).last().click();

  async function captureScreen(name: string) {
    await page.waitForTimeout(motion.sweepMs + motion.fadeMs);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, phone.name, `${name}.png`) });
  }

  return {
    page,
    pressControl,
    captureScreen,
    pressButton: (name: Name) => pressControl('button', name),
    selectOption: (name: Name) => pressControl('radio', name),
    openTab: (name: Name) => pressControl('tab', name),
    enterText: (name: Name, text: string) => page.getByRole('textbox', { name }).fill(text),
    advanceSeconds: (seconds: number) => page.clock.fastForward(seconds * 1000),

    /** Loads one of the scenarios in apps/mobile/dev/scenarios.ts. */
    openScenario: async (scenario: string, query: Record<string, string> = {}) => {
      await page.goto(`${url}/?${new URLSearchParams({ scenario, ...query })}`);
      await page.addStyleTag({ content: createFontScaleCss(phone.fontScale) });
      await page.getByRole('heading').first().waitFor();
    },

    /** Captures all of a scrolling screen, by making the viewport as tall as its content. */
    captureFullScreen: async (name: string) => {
      await page.waitForTimeout(motion.fadeMs);
      const overflowHeight = await page.evaluate(getOverflowHeight);
      await page.setViewportSize({ ...viewport, height: viewport.height + overflowHeight });
      await captureScreen(name);
      await page.setViewportSize(viewport);
    },

    /** Rejects if the page threw or logged an error. */
    closePage: async () => {
      await context.close();
      if (pageErrors.length > 0) throw new Error(`Page errors:\n${pageErrors.join('\n')}`);
    },
  };
}
