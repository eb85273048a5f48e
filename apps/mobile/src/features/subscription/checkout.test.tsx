import { buildEntitlement } from '@plinth/domain/test';
import { act, screen } from '@testing-library/react-native';

import { renderPaywall } from '../../../test/paywall';
import { advanceSeconds, suspendApp } from '../../../test/system';
import {
  doubleTapButton,
  getExposedText,
  pressButton,
  queryButton,
  queryHeading,
  selectOption,
} from '../../../test/user';

const UNAVAILABLE = 'Store unavailable, try later';

async function startSlowPurchase() {
  const app = await renderPaywall();
  app.services.billing.switches.latencyMs = 60_000;
  await pressButton('Start free trial');
  return app;
}

describe('purchasing', () => {
  it('confirms the plan that was bought', async () => {
    await renderPaywall();
    await selectOption(/^Monthly/);

    await pressButton('Start free trial');

    expect(queryHeading('Premium is on')).toBeVisible();
    expect(screen.getByLabelText('Monthly Premium, Renews or ends on 22 Feb 2027')).toBeVisible();
  });

  it('starts one purchase on a double tap', async () => {
    const { services } = await renderPaywall();
    const purchaseSpy = jest.spyOn(services.billing, 'purchase');

    await doubleTapButton('Start free trial');

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it('has no timeout', async () => {
    await startSlowPurchase();

    await advanceSeconds(59);

    expect(queryButton('Start free trial')).toBeBusy();
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  it('disables Restore purchases meanwhile', async () => {
    await startSlowPurchase();

    expect(queryButton('Restore purchases')).toBeDisabled();
  });

  it('keeps the selected plan meanwhile', async () => {
    await startSlowPurchase();

    await selectOption(/^Monthly/);

    expect(screen.getByRole('radio', { name: /^Annual/ })).toBeChecked();
  });

  it('completes after the paywall is closed', async () => {
    await startSlowPurchase();

    await pressButton('Close');
    await advanceSeconds(60);

    expect(screen.getByText(/^Week 2 of 8/)).toBeVisible();
  });

  it('changes nothing when cancelled or refused', async () => {
    await renderPaywall({ billing: { isRefusing: true } });
    const textBefore = getExposedText();

    await pressButton('Start free trial');

    expect(getExposedText()).toBe(textBefore);
    expect(queryButton('Start free trial')).toBeEnabled();
  });

  it('reports a store that became unreachable', async () => {
    const { services } = await renderPaywall();
    services.billing.switches.isOffline = true;

    await pressButton('Start free trial');

    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE);
  });

  it('shows a fault as an unavailable store', async () => {
    const { services } = await renderPaywall();
    const error = new Error('DEVELOPER_ERROR');
    jest.spyOn(services.billing, 'purchase').mockRejectedValue(error);

    await pressButton('Start free trial');

    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE);
  });

  it('records a fault', async () => {
    const { services } = await renderPaywall();
    const error = new Error('DEVELOPER_ERROR');
    jest.spyOn(services.billing, 'purchase').mockRejectedValue(error);

    await pressButton('Start free trial');

    expect(services.crashLogger.recordError).toHaveBeenCalledWith('billing_failed', error);
  });

  it('succeeds on a second attempt after a fault', async () => {
    const { services } = await renderPaywall();
    jest.spyOn(services.billing, 'purchase').mockRejectedValueOnce(new Error('DEVELOPER_ERROR'));
    await pressButton('Start free trial');

    await pressButton('Start free trial');

    expect(queryHeading('Premium is on')).toBeVisible();
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const app = await renderPaywall({ billing: { needsApproval: true } });
    await pressButton('Start free trial');
    return app;
  }

  it('replaces the purchase button with a notice', async () => {
    await startPendingPurchase();

    expect(queryHeading('Waiting for approval')).toBeVisible();
    expect(queryButton('Start free trial')).toBeNull();
  });

  it('grants nothing', async () => {
    await startPendingPurchase();

    await pressButton('Close');

    expect(screen.getByText(/^Week 1 of 8/)).toBeVisible();
  });

  it('becomes premium on approval', async () => {
    const { services } = await startPendingPurchase();

    await act(async () => services.billing.setPurchaseState('purchased'));

    expect(queryHeading('Premium is on')).toBeVisible();
  });

  it('stays on screen when the store does not list pending purchases', async () => {
    const { services } = await startPendingPurchase();
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockResolvedValue({ purchases: [], isOnline: true });

    await suspendApp(1_000);

    expect(queryHeading('Waiting for approval')).toBeVisible();
  });

  it('is shown after a restart when the store lists it', async () => {
    const { restartApp } = await startPendingPurchase();

    await restartApp();
    await pressButton(/^You’ve earned week 2/);

    expect(queryHeading('Waiting for approval')).toBeVisible();
  });
});

describe('restoring', () => {
  it('confirms a subscription that was found', async () => {
    await renderPaywall({ billing: { hasRestorablePurchase: true } });

    await pressButton('Restore purchases');

    expect(queryHeading('Subscription restored')).toBeVisible();
  });

  it('shows a notice when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText(/^No active subscription on this/)).toBeVisible();
  });

  it('reports an unavailable store while offline', async () => {
    await renderPaywall({ billing: { isOffline: true } });

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(UNAVAILABLE);
  });

  it('changes nothing when the sign-in is cancelled', async () => {
    await renderPaywall({ billing: { isRefusing: true } });
    const textBefore = getExposedText();

    await pressButton('Restore purchases');

    expect(getExposedText()).toBe(textBefore);
  });
});

describe('an existing subscription that is not cached yet', () => {
  it('replaces the offer once the store reports it', async () => {
    await renderPaywall({ billing: { entitlement: buildEntitlement(), latencyMs: 2_000 } });

    await advanceSeconds(2);

    expect(queryHeading('You already have Premium')).toBeVisible();
    expect(queryButton('Subscribe')).toBeNull();
  });

  it('is found on a retry after an offline launch', async () => {
    const { services } = await renderPaywall({
      billing: { entitlement: buildEntitlement(), isOffline: true },
    });
    services.billing.switches.isOffline = false;

    await pressButton('Try again');

    expect(queryHeading('You already have Premium')).toBeVisible();
  });
});
