import type { PreviewDriver } from '../previewDriver';

async function walkPlayer(driver: PreviewDriver) {
  await driver.openScenario('firstDay');
  await driver.captureScreen('home');
  // A stopped clock puts each screenshot at an exact point of the "First holds" template.
  await driver.page.clock.pauseAt(new Date('2027-02-15T10:00:00Z'));
  await driver.pressButton('Start');
  await driver.captureScreen('player-lead-in');
  await driver.advanceSeconds(10.5);
  await driver.advanceSeconds(0.6);
  await driver.captureScreen('player-breathe');
  await driver.advanceSeconds(27.5);
  await driver.advanceSeconds(0.6);
  await driver.captureScreen('player-squeeze');
  await driver.pressControl('switch', 'Discreet mode');
  await driver.page.getByRole('heading', { name: 'Phase A' }).waitFor();
  await driver.advanceSeconds(0.1);
  await driver.captureScreen('player-discreet');
  await driver.pressControl('switch', 'Discreet mode');
  await driver.advanceSeconds(2.2);
  await driver.advanceSeconds(0.6);
  await driver.captureScreen('player-release');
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
}

export async function walkScreens(driver: PreviewDriver) {
  await walkPlayer(driver);
  await walkCheck(driver);
}
