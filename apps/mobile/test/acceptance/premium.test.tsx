import {
  buildEntitlement,
  buildHistory,
  buildScreening,
  buildSessions,
  getTimeDaysAgo,
} from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { openReport } from '../flows';
import { renderApp } from '../renderApp';
import { openTab, pressButton, queryButton, queryHeading } from '../user';

describe('AC4 a free user with 8 completed sessions finds week 2 behind the paywall', () => {
  async function renderProgram() {
    await renderApp({ history: buildHistory({ sessions: buildSessions(8) }) });
    await openTab('Program');
  }

  it('shows week 2 as locked', async () => {
    await renderProgram();

    expect(queryButton(/^Week 2 .*Locked/)).toBeVisible();
  });

  it('opens the paywall on tap', async () => {
    await renderProgram();

    await pressButton(/^Week 2/);

    expect(queryButton('Restore purchases')).toBeVisible();
  });
});

describe('AC5 a premium user with 3 sessions in 4 days cannot open week 2', () => {
  async function renderProgram() {
    const startedAt = getTimeDaysAgo(4);
    const history = buildHistory({
      screenings: [buildScreening({ screenedAt: startedAt })],
      sessions: buildSessions(3, { startedAt }),
    });
    await renderApp({ history, entitlement: buildEntitlement() });
    await openTab('Program');
  }

  it('keeps week 2 locked on tap', async () => {
    await renderProgram();

    await pressButton(/^Week 2/);

    expect(queryHeading('Week 2 isn’t open yet')).toBeOnTheScreen();
  });

  it('has no control other than week 1 templates, locked weeks and tabs', async () => {
    await renderProgram();

    expect(screen.getAllByRole(/^(button|checkbox|switch|adjustable|tab)$/)).toEqual([
      ...screen.getAllByRole('button', { name: /^(First holds|Squeeze and soften|Slow breaths)/ }),
      ...screen.getAllByRole('button', { name: /Locked/ }),
      ...screen.getAllByLabelText(/^(Home|Program|Progress|Lessons)$/),
    ]);
  });
});

it('AC9 Export CSV shows a free user the paywall', async () => {
  await renderApp({ history: buildHistory({ sessions: buildSessions(1) }) });
  await openReport();

  await pressButton('Export CSV');

  expect(queryButton('Restore purchases')).toBeVisible();
});

it('AC10 week 3 is accessible offline, 3 days after the cached premium expired', async () => {
  await renderApp({
    history: buildHistory({ sessions: buildSessions(1, { weekIndex: 3 }) }),
    entitlement: buildEntitlement({ expiresAt: getTimeDaysAgo(3), checkedAt: getTimeDaysAgo(10) }),
    billing: { isOffline: true },
  });
  await openTab('Program');

  await pressButton(/^Seated holds/);

  expect(queryHeading('Get ready')).toBeVisible();
});
