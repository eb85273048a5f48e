import type { PreviewDriver } from '../previewDriver';

/** Moves the stopped clock by `seconds`, rendering the last 0.8 s frame by frame. */
async function captureAfter(driver: PreviewDriver, seconds: number, name: string) {
  await driver.advanceSeconds(seconds - 0.8);
  await driver.page.clock.runFor(800);
  await driver.captureScreen(name);
}

async function toggleDiscreetMode(driver: PreviewDriver, expectedHeading: string) {
  await driver.pressControl('switch', 'Discreet mode');
  await driver.page.getByRole('heading', { name: expectedHeading }).waitFor();
}

async function walkPlayer(driver: PreviewDriver) {
  await driver.openScenario('firstDay');
  await driver.captureScreen('home-first-day');
  // A stopped clock puts each screenshot at an exact point of the "First holds" template.
  await driver.page.clock.pauseAt(new Date('2027-02-15T10:00:00Z'));
  await driver.pressButton('Start');
  await captureAfter(driver, 2, 'player-lead-in');
  await captureAfter(driver, 9, 'player-breathe');
  await captureAfter(driver, 27.9, 'player-squeeze');
  await toggleDiscreetMode(driver, 'Phase A');
  await captureAfter(driver, 1, 'player-discreet');
  await toggleDiscreetMode(driver, 'Squeeze');
  await captureAfter(driver, 2.3, 'player-release');
  await driver.page.clock.resume();
  await driver.pressButton('Pause');
  await driver.captureScreen('player-paused');
  await driver.pressButton('End');
  await driver.captureScreen('player-end');
  await driver.pressButton('Keep going');
  await driver.advanceSeconds(150);
}

async function walkCheck(driver: PreviewDriver) {
  await driver.selectOption('Pain 1 of 10');
  await driver.selectOption('Effort 2 of 5');
  await driver.captureFullScreen('check');
  await driver.pressButton('Save');
  await driver.captureFullScreen('home-after-session');
  await driver.pressButton('Log pain');
  await driver.selectOption('Pain 7 of 10');
  await driver.pressControl('checkbox', 'Burning');
  await driver.captureFullScreen('log-pain');
  await driver.pressButton('Save');
  await driver.captureScreen('care-sheet');
  await driver.pressButton('I understand');
  await driver.captureFullScreen('home-easing-off');
  await driver.pressButton('Start');
  await driver.advanceSeconds(200);
  await driver.pressButton('Skip this check');
  await driver.captureScreen('home-done');
}

export async function walkScreens(driver: PreviewDriver) {
  await walkPlayer(driver);
  await walkCheck(driver);
}
