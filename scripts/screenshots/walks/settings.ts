import type { PreviewDriver } from '../previewDriver';

export async function walkScreens(driver: PreviewDriver) {
  await driver.openScenario('easingOff');
  await driver.pressButton('Settings');
  await driver.pressButton(/^Add a reminder/);
  await driver.pressButton('Done');
  await driver.captureFullScreen('settings');

  const screens = {
    'Try the cues': 'cues',
    Disclaimer: 'disclaimer',
    'Delete all data': 'delete-all',
  };
  for (const [buttonName, screenshotName] of Object.entries(screens)) {
    await driver.pressButton(buttonName);
    await driver.captureFullScreen(screenshotName);
    await driver.pressButton('Back');
  }

  await driver.pressControl('switch', 'Discreet mode');
  await driver.pressButton('Back');
  await driver.captureFullScreen('home-discreet');
  await driver.pressButton('Start');
  await driver.pressButton('Skip phase');
  await driver.pressButton('End');
  await driver.pressButton('End now');
  await driver.captureScreen('check-discreet');
}
