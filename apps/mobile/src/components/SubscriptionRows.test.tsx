import { buildEntitlement, buildHistory, getTimeDaysAgo } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp, type RenderAppOptions } from '../../test/renderApp';
import { enterText, pressButton, queryButton } from '../../test/user';

const EXPECTED_STORE_NAME = Platform.select({ ios: 'the App Store', android: 'Google Play' });

async function renderSettings(options: RenderAppOptions = {}) {
  const app = await renderApp({ history: buildHistory(), ...options });
  await pressButton('Settings');
  return app;
}

describe('the plan row in Settings', () => {
  it.each([
    ['Free plan, See what Premium adds', undefined],
    ['Annual Premium, Renews or ends on 12 Dec 2027', buildEntitlement()],
    [
      `Monthly Premium, Billed through ${EXPECTED_STORE_NAME}`,
      buildEntitlement({ plan: 'monthly', expiresAt: null }),
    ],
    [
      'Annual Premium, Go online before 19 Feb 2027 to confirm your renewal',
      buildEntitlement({ expiresAt: getTimeDaysAgo(3) }),
    ],
    ['Free plan, Go online to confirm Premium', buildEntitlement({ expiresAt: getTimeDaysAgo(8) })],
    ['Free plan, Premium has ended. See plans', buildEntitlement({ premium: false })],
  ])('reads "%s"', async (expectedLabel, entitlement) => {
    await renderSettings({ entitlement, billing: { isOffline: true } });

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('shows a purchase that awaits approval', async () => {
    await renderSettings({ billing: { needsApproval: true } });

    await pressButton(/^Free plan/);
    await pressButton('Start free trial');
    await pressButton('Close');

    expect(queryButton('Free plan, Your purchase is waiting for approval')).toBeVisible();
  });
});

describe('Manage subscription', () => {
  it('opens the store at the active plan', async () => {
    const { services } = await renderSettings({ entitlement: buildEntitlement() });
    const openManageSpy = jest.spyOn(services.billing, 'openManage');

    await pressButton(/^Manage subscription/);

    expect(openManageSpy).toHaveBeenCalledWith('annual');
  });

  it('shows a change that was made in the store', async () => {
    const { services } = await renderSettings({ entitlement: buildEntitlement() });
    services.billing.switches.isExpired = true;

    await pressButton(/^Manage subscription/);

    expect(queryButton(/^Free plan/)).toBeVisible();
  });

  it('says where to look when the store does not open', async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.billing, 'openManage').mockRejectedValue(new Error('systemError'));

    await pressButton(/^Manage subscription/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Look for Subscriptions/);
  });
});

describe('Delete all data', () => {
  it('gets the subscription back from the store without a restore', async () => {
    const { database } = await renderSettings({ entitlement: buildEntitlement() });

    await pressButton('Delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');

    expect(database.selectRows('SELECT id FROM profile')).toEqual([]);
    expect(database.selectRows('SELECT premium FROM entitlement')).toEqual([{ premium: 1 }]);
  });
});
