import {
  buildEntitlement,
  buildHistory,
  buildSession,
  buildSessions,
  getTimeDaysAgo,
} from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { pressButton, queryButton } from '../../test/user';

const WEEK_2_HISTORY = buildHistory({ sessions: buildSessions(8) });
const WEEK_4_HISTORY = buildHistory({ sessions: [buildSession({ weekIndex: 4 })] });
const EXPIRED_ENTITLEMENT = buildEntitlement({ expiresAt: getTimeDaysAgo(8) });

describe('the subscription notice on Home', () => {
  it('is absent during the free week', async () => {
    await renderApp({ history: buildHistory() });

    expect(screen.queryByText(/Premium/)).toBeNull();
  });

  it.each([false, true])('names the earned week when discreet is %s', async (discreet) => {
    await renderApp({ history: WEEK_2_HISTORY, settings: { discreet } });

    expect(
      queryButton('You’ve earned week 2, Premium opens it. Week 1 and your history stay free.'),
    ).toBeVisible();
  });

  it('tells a lapsed user which week renewing returns him to', async () => {
    await renderApp({ history: WEEK_4_HISTORY, entitlement: EXPIRED_ENTITLEMENT });

    expect(queryButton(/^Premium has ended.*Renew to return to week 4\.$/)).toBeVisible();
  });

  it('does not claim a lapse that the store has not confirmed', async () => {
    await renderApp({
      history: WEEK_4_HISTORY,
      entitlement: EXPIRED_ENTITLEMENT,
      billing: { isOffline: true },
    });

    expect(queryButton(/^Go online to confirm Premium/)).toBeVisible();
  });

  it('gives way to the earned week after a renewal', async () => {
    await renderApp({ history: WEEK_4_HISTORY, entitlement: EXPIRED_ENTITLEMENT });

    await pressButton(/^Premium has ended/);
    await pressButton('Subscribe');
    await pressButton('Continue');

    expect(screen.getByText(/^Week 4 of 8/)).toBeVisible();
    expect(screen.queryByText(/Premium/)).toBeNull();
  });
});
