import type { PreviewDriver } from '../previewDriver';

async function walkProgram(driver: PreviewDriver) {
  await driver.openScenario('easingOff');
  await driver.openTab('Program');
  await driver.captureFullScreen('program');
  await driver.pressButton(/^Steady holds/);
  await driver.captureScreen('program-easing-off');
  await driver.pressButton('Close');
  await driver.pressButton(/^Week 3/);
  await driver.captureScreen('program-unearned-week');

  await driver.openScenario('releaseFirstWeek3');
  await driver.openTab('Program');
  await driver.captureFullScreen('program-release-first');
}

async function walkPremiumProgress(driver: PreviewDriver) {
  await driver.openScenario('premiumWeek5');
  await driver.captureScreen('home');
  await driver.openTab('Progress');
  await driver.captureScreen('history');
  await driver.pressButton(/14 Feb 2027, 19/);
  await driver.captureScreen('history-detail');
  await driver.pressButton('Delete session');
  await driver.captureScreen('history-delete');
  await driver.pressButton('Keep it');
  for (const name of ['Holds', 'Adherence', 'Regularity']) {
    await driver.openTab(name);
    await driver.captureScreen(name.toLowerCase());
  }
  await driver.pressButton('Report');
  await driver.captureFullScreen('report');
  await driver.pressButton(/^To,/);
  await driver.enterText('yyyy-MM-dd', '2026-12-01');
  await driver.pressButton('Done');
  await driver.captureFullScreen('report-empty');
}

async function walkFreeProgress(driver: PreviewDriver) {
  await driver.openScenario('firstDay');
  await driver.openTab('Progress');
  await driver.captureScreen('history-empty');

  await driver.openScenario('week2Earned');
  await driver.openTab('Program');
  await driver.captureScreen('program-free');
  await driver.openTab('Progress');
  await driver.openTab('Holds');
  await driver.captureScreen('holds-free');
  await driver.pressButton('Report');
  await driver.captureFullScreen('report-free');
}

export async function walkScreens(driver: PreviewDriver) {
  await walkProgram(driver);
  await walkPremiumProgress(driver);
  await walkFreeProgress(driver);
}
