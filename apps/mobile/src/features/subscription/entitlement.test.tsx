import { HOUR_MS, MINUTE_MS } from '@plinth/domain';
import {
  buildEntitlement,
  buildHistory,
  buildSession,
  getTimeDaysAgo,
  NOW,
} from '@plinth/domain/test';
import { act, screen } from '@testing-library/react-native';

import { startSession } from '../../../test/flows';
import { renderPaywall } from '../../../test/paywall';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import { advanceSeconds, suspendApp } from '../../../test/system';
import { pressButton, queryButton, queryHeading } from '../../../test/user';

function renderSubscriber(options: RenderAppOptions = {}) {
  const history = buildHistory({ sessions: [buildSession({ weekIndex: 3 })] });
  return renderApp({ history, entitlement: buildEntitlement(), ...options });
}

const queryHomeWeek = (weekIndex: number) =>
  screen.queryByText(new RegExp(`^Week ${weekIndex} of 8`));

describe('the cached entitlement', () => {
  it('applies at launch before the store responds', async () => {
    await renderSubscriber({ billing: { latencyMs: 60_000 } });

    expect(queryHomeWeek(3)).toBeVisible();
  });

  it('keeps a purchase across an offline restart', async () => {
    const { services, restartApp } = await renderPaywall();
    await pressButton('Start free trial');
    services.billing.switches.isOffline = true;

    await restartApp();

    expect(queryHomeWeek(2)).toBeVisible();
  });

  it.each([
    ['applies offline at the end of the grace period', 0, 3],
    ['stops applying one millisecond later', 1, 1],
  ])('%s', async (_title, overrunMs, expectedWeekIndex) => {
    const entitlement = buildEntitlement({ expiresAt: NOW - 168 * HOUR_MS - overrunMs });

    await renderSubscriber({ entitlement, billing: { isOffline: true } });

    expect(queryHomeWeek(expectedWeekIndex)).toBeVisible();
  });

  it('has no grace period once the store confirms the expiry', async () => {
    await renderSubscriber({ entitlement: buildEntitlement({ expiresAt: getTimeDaysAgo(1) }) });

    expect(queryHomeWeek(1)).toBeVisible();
  });

  it('is unchanged by a fault', async () => {
    const { services } = await renderSubscriber();
    const error = new Error('DEVELOPER_ERROR');
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(error);

    await suspendApp(MINUTE_MS);

    expect(queryHomeWeek(3)).toBeVisible();
  });

  it('records a fault during a refresh', async () => {
    const { services } = await renderSubscriber();
    const error = new Error('DEVELOPER_ERROR');
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(error);

    await suspendApp(MINUTE_MS);

    expect(services.crashLogger.recordError).toHaveBeenCalledWith('billing_failed', error);
  });
});

describe('refreshing', () => {
  it('finds a purchase made outside the app at launch', async () => {
    await renderSubscriber({
      entitlement: undefined,
      billing: { entitlement: buildEntitlement() },
    });

    expect(queryHomeWeek(3)).toBeVisible();
  });

  it('finds an expiry on foreground', async () => {
    const { services } = await renderSubscriber();
    services.billing.switches.isExpired = true;

    await suspendApp(MINUTE_MS);

    expect(queryHomeWeek(1)).toBeVisible();
  });

  it('ends premium as soon as the store reports a refund', async () => {
    const { services } = await renderSubscriber();

    await act(async () => services.billing.setPurchaseState('revoked'));

    expect(queryHomeWeek(1)).toBeVisible();
  });

  it('does not interrupt a running session on a lapse', async () => {
    const { services } = await renderSubscriber();
    await startSession();

    await act(async () => services.billing.setPurchaseState('revoked'));

    expect(queryButton('Pause')).toBeVisible();
  });

  it('discards a response that was requested before a purchase completed', async () => {
    const { services } = await renderPaywall();
    services.billing.switches.latencyMs = 5_000;
    await pressButton('Start free trial');
    await advanceSeconds(1);
    await suspendApp(0);

    await advanceSeconds(4);
    await advanceSeconds(1);

    expect(queryHeading('Premium is on')).toBeVisible();
  });

  it('discards a response that arrives after a newer one', async () => {
    const { services } = await renderSubscriber({ billing: { latencyMs: 5_000 } });
    await act(async () => services.billing.updateSwitches({ latencyMs: 0, isExpired: true }));

    await advanceSeconds(5);

    expect(queryHomeWeek(1)).toBeVisible();
  });

  it('applies a late response when the newer one was inconclusive', async () => {
    const { services } = await renderSubscriber({
      entitlement: undefined,
      billing: { entitlement: buildEntitlement(), latencyMs: 5_000 },
    });
    await act(async () => services.billing.updateSwitches({ latencyMs: 0, isOffline: true }));

    await advanceSeconds(5);

    expect(queryHomeWeek(3)).toBeVisible();
  });
});

describe('a failed write of the cache', () => {
  async function purchaseWhileReadOnly() {
    const app = await renderPaywall();
    app.database.setReadOnly(true);
    await pressButton('Start free trial');
    return app;
  }

  it('still unlocks the purchase', async () => {
    await purchaseWhileReadOnly();

    await pressButton('Continue');

    expect(queryHomeWeek(2)).toBeVisible();
  });

  it('is recorded', async () => {
    const { services } = await purchaseWhileReadOnly();

    expect(services.crashLogger.recordError).toHaveBeenCalledWith(
      'storage_failed',
      expect.any(Error),
    );
  });

  it('is repeated on the next foreground', async () => {
    const { database } = await purchaseWhileReadOnly();
    database.setReadOnly(false);

    await suspendApp(MINUTE_MS);

    expect(database.selectRows('SELECT premium FROM entitlement')).toEqual([{ premium: 1 }]);
  });
});

describe('a failure to finish a purchase', () => {
  const error = new Error('SERVICE_UNAVAILABLE');

  async function purchaseWithFailingFinish() {
    const { services } = await renderPaywall();
    const finishSpy = jest.spyOn(services.billing, 'finishPurchases').mockRejectedValueOnce(error);
    await pressButton('Start free trial');
    return { services, finishSpy };
  }

  it('still unlocks the purchase', async () => {
    await purchaseWithFailingFinish();

    expect(queryHeading('Premium is on')).toBeVisible();
  });

  it('is recorded', async () => {
    const { services } = await purchaseWithFailingFinish();

    expect(services.crashLogger.recordError).toHaveBeenCalledWith('billing_failed', error);
  });

  it('is retried on the next foreground', async () => {
    const { finishSpy } = await purchaseWithFailingFinish();

    await suspendApp(MINUTE_MS);

    expect(finishSpy).toHaveBeenCalledTimes(2);
  });
});
