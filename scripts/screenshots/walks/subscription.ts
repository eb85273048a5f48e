import type { PreviewDriver } from '../previewDriver';

async function openPaywall(driver: PreviewDriver, switches: Record<string, string> = {}) {
  await driver.openScenario('week2Earned', switches);
  await driver.pressButton(/^You’ve earned week 2/);
}

async function walkPurchase(driver: PreviewDriver) {
  await openPaywall(driver);
  await driver.captureFullScreen('paywall');
  await driver.pressControl('link', 'Terms');
  await driver.captureFullScreen('terms');
  await driver.pressButton('Back');
  await driver.pressControl('link', 'Privacy');
  await driver.captureFullScreen('privacy');
  await driver.pressButton('Back');
  await driver.pressButton('Restore purchases');
  await driver.captureScreen('paywall-nothing-to-restore');
  await driver.pressButton('Start free trial');
  await driver.captureScreen('paywall-success');
}

async function walkSlowStore(driver: PreviewDriver) {
  await openPaywall(driver, { latencyMs: '8000', isRefusing: 'true' });
  await driver.captureScreen('paywall-loading');
  await driver.advanceSeconds(8);
  await driver.selectOption(/^Monthly/);
  await driver.pressButton('Start free trial');
  await driver.captureScreen('paywall-purchasing');
  await driver.advanceSeconds(8);
  await driver.captureScreen('paywall-refused');
  await driver.pressButton('Close');
  await driver.captureFullScreen('home-week-earned');
}

async function walkBlockedPurchases(driver: PreviewDriver) {
  await openPaywall(driver, { isOffline: 'true' });
  await driver.captureScreen('paywall-unavailable');
  await driver.pressButton('Restore purchases');
  await driver.captureScreen('paywall-restore-failed');
  await openPaywall(driver, { needsApproval: 'true' });
  await driver.pressButton('Start free trial');
  await driver.captureScreen('paywall-pending');
}

async function walkExistingSubscription(driver: PreviewDriver) {
  await openPaywall(driver, { hasRestorablePurchase: 'true', hasUsedTrial: 'true' });
  await driver.pressButton('Restore purchases');
  await driver.captureScreen('paywall-restored');
  await openPaywall(driver, { storeScenario: 'premiumWeek5', latencyMs: '60000' });
  await driver.advanceSeconds(60);
  await driver.captureFullScreen('paywall-already-subscribed');
}

async function walkLapse(driver: PreviewDriver) {
  await driver.openScenario('lapsed', { isOffline: 'true' });
  await driver.captureFullScreen('home-unconfirmed');
  await driver.openScenario('lapsed');
  await driver.captureFullScreen('home-lapsed');
  await driver.pressButton(/^Premium has ended/);
  await driver.captureFullScreen('paywall-no-trial');
}

async function walkEntryPoints(driver: PreviewDriver) {
  async function capturePaywall(buttonName: string | RegExp, name: string) {
    await driver.pressButton(buttonName);
    await driver.captureScreen(name);
    await driver.pressButton('Close');
  }

  await driver.openScenario('week2Earned');
  await driver.openTab('Program');
  await capturePaywall(/^Week 5/, 'paywall-unearned-week');
  await driver.openTab('Progress');
  await driver.openTab('Holds');
  await capturePaywall(/^See beyond 7 days/, 'paywall-charts');
  await driver.pressButton('Report');
  await capturePaywall('Generate PDF', 'paywall-report');
  await capturePaywall('Export CSV', 'paywall-csv');
  await driver.pressButton('Back');
  await driver.openTab('Home');
  await driver.pressButton('Settings');
  await capturePaywall(/^Free plan/, 'paywall-settings');
  await driver.pressButton(/^Manage subscription/);
  await driver.captureScreen('settings-free-plan');
}

export async function walkScreens(driver: PreviewDriver) {
  await walkPurchase(driver);
  await walkSlowStore(driver);
  await walkBlockedPurchases(driver);
  await walkExistingSubscription(driver);
  await walkLapse(driver);
  await walkEntryPoints(driver);
}
