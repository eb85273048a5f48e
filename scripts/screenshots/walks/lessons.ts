import { LESSONS } from '@plinth/domain';

import type { PreviewDriver } from '../previewDriver';

function openLesson(driver: PreviewDriver, title: string) {
  return driver.pressButton(new RegExp(`^${title},`));
}

async function walkEveryLesson(driver: PreviewDriver) {
  await driver.openScenario('firstDay');
  await driver.captureFullScreen('lessons-teaser');
  await driver.openTab('Lessons');
  await driver.captureFullScreen('lessons');
  for (const { id, title } of LESSONS) {
    await openLesson(driver, title);
    await driver.page.getByRole('radio').last().click();
    await driver.captureFullScreen(`lesson-${id}`);
    await driver.pressButton('Mark as read');
    await driver.pressButton('Back');
  }
  await driver.captureScreen('lessons-all-read');
  await driver.openTab('Home');
  await driver.captureFullScreen('lessons-teaser-all-read');
}

async function walkEasingOff(driver: PreviewDriver) {
  await driver.openScenario('easingOff');
  await driver.openTab('Lessons');
  await openLesson(driver, 'The knack');
  await driver.pressButton('Mark as read');
  await driver.captureFullScreen('lesson-the-knack-easing-off');
  await driver.pressButton('Back');
  await driver.captureFullScreen('lessons-easing-off');
  await openLesson(driver, 'Calming an urge');
  await driver.captureFullScreen('lesson-calming-an-urge-easing-off');
  await driver.pressButton('Try it');
  await driver.captureScreen('lesson-practice');
  await driver.pressControl('switch', 'Discreet mode');
  await driver.advanceSeconds(60);
  await driver.pressButton('Back');
  await driver.captureScreen('lessons-discreet');
}

export async function walkScreens(driver: PreviewDriver) {
  await walkEveryLesson(driver);
  await walkEasingOff(driver);
}
