import type { Entitlement } from '@plinth/domain';
import {
  buildEntitlement,
  buildHistory,
  buildScreening,
  buildSession,
  getTimeDaysAgo,
} from '@plinth/domain/test';

import { renderApp } from '../../../test/renderApp';
import { getExposedText, openTab, queryHeading } from '../../../test/user';

const HISTORY = buildHistory({
  screenings: [buildScreening({ screenedAt: getTimeDaysAgo(13) })],
  sessions: [
    buildSession({ startedAt: getTimeDaysAgo(7), longestHoldSec: 3 }),
    buildSession({ startedAt: getTimeDaysAgo(6), longestHoldSec: 4 }),
    buildSession({ startedAt: getTimeDaysAgo(6), longestHoldSec: 5 }),
  ],
});

/** Returns the accessible label of each value in the view. */
async function listChartValues(viewName: string, entitlement?: Entitlement) {
  await renderApp({ history: HISTORY, entitlement });
  await openTab('Progress');
  await openTab(viewName);
  return getExposedText().match(/^\d.*: .*$/gm);
}

describe.each([
  ['Holds', ['9 Feb 2027: 5 seconds', '8 Feb 2027: 3 seconds']],
  ['Adherence', ['2 of 14 sessions: 14%', '1 of 14 sessions: 7%']],
  ['Regularity', ['1 of 7 days: 14%', '1 of 7 days: 14%']],
])('%s', (viewName, expectedValues) => {
  it('reaches beyond 7 days with premium', async () => {
    expect(await listChartValues(viewName, buildEntitlement())).toEqual(expectedValues);
  });

  it('stops at 7 days without premium', async () => {
    expect(await listChartValues(viewName)).toEqual(expectedValues.slice(0, 1));
  });

  it('has an empty state', async () => {
    await renderApp({ history: buildHistory() });
    await openTab('Progress');

    await openTab(viewName);

    expect(queryHeading('Finish a session to see your history.')).toBeVisible();
  });
});
