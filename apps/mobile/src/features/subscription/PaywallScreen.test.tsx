import { screen } from '@testing-library/react-native';

import { renderPaywall } from '../../../test/paywall';
import { advanceSeconds, advanceTime } from '../../../test/system';
import {
  getExposedText,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  selectOption,
} from '../../../test/user';

const UNAVAILABLE = 'Store unavailable, try later';

const querySpinner = () => screen.queryByRole('progressbar', { name: 'Loading plans' });

describe('the offer', () => {
  it('shows the price strings and trial lengths that the store returns', async () => {
    await renderPaywall({
      configureServices: ({ billing }) =>
        jest.spyOn(billing, 'getPlans').mockResolvedValue([
          { id: 'annual', price: '34,99 €', trial: { count: 1, unit: 'month' } },
          { id: 'monthly', price: '5,99 €', trial: { count: 3, unit: 'day' } },
        ]),
    });

    expect(
      screen.getByRole('radio', { name: 'Annual, 34,99 € a year, 1 month free' }),
    ).toBeVisible();
    expect(
      screen.getByRole('radio', { name: 'Monthly, 5,99 € a month, 3 days free' }),
    ).toBeVisible();
  });

  it.each([
    ['the price after the trial', 'Free for 7 days, then £29.99 a year.'],
    ['renewal and where to cancel', /^Renews automatically until you cancel in /],
    ['that weeks are still earned', 'You still earn each week by practising.'],
    ['what stays free', 'Week 1, every lesson and your history stay free.'],
  ])('states %s', async (_subject, expectedText) => {
    await renderPaywall();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('updates the terms when another plan is selected', async () => {
    await renderPaywall();

    await selectOption(/^Monthly/);

    expect(screen.getByText('Free for 7 days, then £4.99 a month.')).toBeVisible();
  });

  it('mentions no trial to a user who is not eligible', async () => {
    await renderPaywall({ billing: { hasUsedTrial: true } });

    expect(screen.getByText('£29.99 a year, starting today.')).toBeVisible();
    expect(getExposedText()).not.toMatch(/trial|days free/i);
  });

  it('never mentions squeeze work or symptoms', async () => {
    await renderPaywall();

    expect(getExposedText()).not.toMatch(/squeez|strength|hold|pelvic|pain/i);
  });

  it('returns to the previous screen on Close', async () => {
    await renderPaywall();

    await pressButton('Close');

    expect(queryHeading('Today')).toBeVisible();
  });
});

describe.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy'],
])('the %s link', (linkName, expectedHeading) => {
  it('opens a bundled screen while offline', async () => {
    await renderPaywall({ billing: { isOffline: true } });

    await pressControl('link', linkName);

    expect(queryHeading(expectedHeading)).toBeVisible();
  });

  it('keeps the selected plan after Back', async () => {
    await renderPaywall();
    await selectOption(/^Monthly/);

    await pressControl('link', linkName);
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeChecked();
  });
});

describe('loading the plans', () => {
  it('shows a spinner until just before 10 seconds', async () => {
    await renderPaywall({ billing: { latencyMs: 15_000 } });

    await advanceTime(9_999);

    expect(querySpinner()).toBeVisible();
  });

  it('reports an unavailable store after 10 seconds', async () => {
    await renderPaywall({ billing: { latencyMs: 15_000 } });

    await advanceSeconds(10);

    expect(queryHeading(UNAVAILABLE)).toBeVisible();
  });

  it('shows plans that arrive after the timeout', async () => {
    await renderPaywall({ billing: { latencyMs: 15_000 } });

    await advanceSeconds(15);

    expect(queryButton('Start free trial')).toBeVisible();
  });

  it('keeps loaded plans beyond 10 seconds', async () => {
    await renderPaywall();

    await advanceSeconds(11);

    expect(queryButton('Start free trial')).toBeVisible();
  });

  it('reports an unavailable store at once while offline', async () => {
    await renderPaywall({ billing: { isOffline: true } });

    expect(queryHeading(UNAVAILABLE)).toBeVisible();
    expect(queryButton('Start free trial')).toBeNull();
  });

  it('loads the plans on a retry', async () => {
    const { services } = await renderPaywall({ billing: { isOffline: true } });
    services.billing.switches.isOffline = false;

    await pressButton('Try again');

    expect(queryButton('Start free trial')).toBeVisible();
  });

  it('ignores the late failure of a request that a retry replaced', async () => {
    const { services } = await renderPaywall({ billing: { latencyMs: 15_000 } });
    await advanceSeconds(10);
    services.billing.switches.latencyMs = 0;
    await pressButton('Try again');

    services.billing.switches.isOffline = true;
    await advanceSeconds(5);

    expect(queryButton('Start free trial')).toBeVisible();
  });

  it('shows a fault as an unavailable store', async () => {
    const error = new Error('DEVELOPER_ERROR');
    await renderPaywall({
      configureServices: ({ billing }) => jest.spyOn(billing, 'getPlans').mockRejectedValue(error),
    });

    expect(queryHeading(UNAVAILABLE)).toBeVisible();
  });

  it('records a fault', async () => {
    const error = new Error('DEVELOPER_ERROR');
    const { services } = await renderPaywall({
      configureServices: ({ billing }) => jest.spyOn(billing, 'getPlans').mockRejectedValue(error),
    });

    expect(services.crashLogger.recordError).toHaveBeenCalledWith('billing_failed', error);
  });
});
