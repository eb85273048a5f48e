import type { PreviewDriver } from '../previewDriver';

/** Answers pages 3 to 8. With `isCaptured`, saves a screenshot of each. */
async function answerSymptomPages(driver: PreviewDriver, pages: string[][], isCaptured = false) {
  for (const [index, optionNames] of pages.entries()) {
    for (const name of optionNames) await driver.selectOption(name);
    if (isCaptured) await driver.captureScreen(`screening-${index + 3}`);
    await driver.pressButton('Continue');
  }
}

function listSymptomAnswers(painScore: number, painAnswer: string, bleedingAnswer: string) {
  return [
    [`Pain ${painScore} of 10`],
    [painAnswer],
    ['No'],
    [`Pain when you ejaculate: ${painAnswer}`, 'Pain after exercise: No'],
    [painAnswer],
    [bleedingAnswer],
  ];
}

async function startWithoutSurgery(driver: PreviewDriver, goal: RegExp) {
  await driver.selectOption(goal);
  await driver.pressButton('Continue');
  await driver.selectOption(/^Not applicable/);
  await driver.pressButton('Continue');
}

async function walkAfterSurgery(driver: PreviewDriver) {
  await driver.openScenario('newUser');
  await driver.captureFullScreen('welcome');
  await driver.pressButton('I understand');
  await driver.selectOption(/^After prostate/);
  await driver.captureScreen('screening-1');
  await driver.pressButton('Continue');
  await driver.enterText('Weeks since surgery', '2.5');
  await driver.captureScreen('screening-2');
  await driver.enterText('Weeks since surgery', '2');
  await driver.pressButton('Continue');
  await answerSymptomPages(driver, listSymptomAnswers(1, 'No', 'No'), true);
  await driver.captureFullScreen('result-strengthen');
  await driver.pressButton('Save and continue');
  await driver.captureFullScreen('home-after-surgery');
  await driver.pressButton('Start');
  await driver.captureFullScreen('cue-introduction');
}

async function walkUrgencyWithFever(driver: PreviewDriver) {
  await driver.openScenario('newUser');
  await driver.pressButton('I understand');
  await startWithoutSurgery(driver, /^Sudden urges/);
  await answerSymptomPages(driver, listSymptomAnswers(0, 'No', 'No'));
  await driver.captureScreen('result-balanced');
  await driver.pressButton(/^Bleeding or fever/);
  await answerSymptomPages(driver, [['Yes']]);
  await driver.captureFullScreen('stop-card');
  await driver.pressButton('I understand');
  await driver.pressButton('Save and continue');
  await driver.captureFullScreen('home-stop-card');
  await driver.openTab('Program');
  await driver.captureScreen('program-stop-card');
  await driver.pressButton(/^Squeeze and soften/);
  await driver.captureScreen('program-stop-card-sheet');
}

async function walkPelvicPain(driver: PreviewDriver) {
  await driver.openScenario('newUser');
  await driver.pressButton('I understand');
  await startWithoutSurgery(driver, /^Pelvic pain/);
  await answerSymptomPages(driver, listSymptomAnswers(5, 'Yes', 'No'));
  await driver.captureScreen('result-release-first');
  await driver.pressButton('Save and continue');
  await driver.captureFullScreen('home-release-first');
}

async function walkRetake(driver: PreviewDriver) {
  await driver.openScenario('premiumWeek5');
  await driver.pressButton('Settings');
  await driver.pressButton(/^Retake screening/);
  await startWithoutSurgery(driver, /^Sudden urges/);
  await answerSymptomPages(driver, listSymptomAnswers(7, 'No', 'No'));
  await driver.captureFullScreen('result-retake');
}

export async function walkScreens(driver: PreviewDriver) {
  await walkAfterSurgery(driver);
  await walkUrgencyWithFever(driver);
  await walkPelvicPain(driver);
  await walkRetake(driver);
}
