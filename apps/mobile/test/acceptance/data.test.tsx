import {
  buildCheck,
  buildEntitlement,
  buildHistory,
  buildPainLog,
  buildScreening,
  buildSession,
  buildSessions,
  getTimeDaysAgo,
} from '@plinth/domain/test';

import { answerScreening, deleteAllData, openReport } from '../flows';
import { listTableRows } from '../htmlText';
import { renderApp } from '../renderApp';
import { getExposedText, openTab, pressButton, pressDelayedButton, queryHeading } from '../user';

describe('AC8 the report of 10 sessions over 28 days lists adherence, pain logs and holds', () => {
  async function generateReport() {
    const sessions = [27, 24, 21, 18, 15, 12, 9, 6, 3, 0].map((daysAgo, index) =>
      buildSession({ startedAt: getTimeDaysAgo(daysAgo), longestHoldSec: index + 1 }),
    );
    const { services } = await renderApp({
      history: buildHistory({
        screenings: [buildScreening({ screenedAt: getTimeDaysAgo(27) })],
        sessions,
        painLogs: [
          buildPainLog({
            loggedAt: getTimeDaysAgo(10),
            pain: 5,
            flags: ['burning'],
            note: 'After cycling',
          }),
        ],
      }),
      entitlement: buildEntitlement(),
    });
    await openReport();
    await pressButton('Generate PDF');
    const { sharePdf } = services.fileExports;
    return { sharePdf, rows: listTableRows(sharePdf.mock.lastCall?.[0].html ?? '') };
  }

  it('lists adherence as a percentage and counts', async () => {
    const { rows } = await generateReport();

    expect(rows).toContainEqual(['Adherence', '18% (10 completed and 0 partial of 56 planned)']);
  });

  it('lists the pain logs with their dates', async () => {
    const { rows } = await generateReport();

    expect(rows).toContainEqual(['5 Feb 2027', 'Separately', '5', 'Burning', '', 'After cycling']);
  });

  it('lists the longest hold of each week', async () => {
    const { rows } = await generateReport();

    expect(rows.filter((cells) => cells.length === 7)).toEqual([
      ['Week', 'Planned', 'Completed', 'Partial', 'Adherence', 'Minutes', 'Longest hold'],
      ['19 Jan – 25 Jan 2027', '14', '3', '0', '21%', '6', '3 s'],
      ['26 Jan – 1 Feb 2027', '14', '2', '0', '14%', '4', '5 s'],
      ['2 Feb – 8 Feb 2027', '14', '2', '0', '14%', '4', '7 s'],
      ['9 Feb – 15 Feb 2027', '14', '3', '0', '21%', '6', '10 s'],
    ]);
  });

  it('opens the share sheet', async () => {
    const { sharePdf } = await generateReport();

    expect(sharePdf.mock.calls).toMatchObject([[{ fileName: 'plinth-2027-02-15.pdf' }]]);
  });
});

describe('AC11 deleting a session also deletes its pain log', () => {
  async function renderAfterDeletion() {
    const deletedSession = buildSession();
    const history = buildHistory({
      sessions: [buildSession({ kind: 'release' }), deletedSession],
      painLogs: [buildCheck(deletedSession, { pain: 5 })],
    });
    const app = await renderApp({ history, entitlement: buildEntitlement() });
    await openTab('Progress');
    await pressButton(/^First holds/);
    await pressButton('Delete session');
    await pressButton('Delete');
    return app;
  }

  it('removes both from History', async () => {
    await renderAfterDeletion();

    expect(getExposedText()).not.toMatch(/First holds|Pain/);
  });

  it('removes both from the report preview', async () => {
    await renderAfterDeletion();

    await pressButton('Report');

    expect(getExposedText()).toMatch(/1 completed and 0 partial.*Pain logs: 0/s);
  });

  it('removes the pain log from the database', async () => {
    const { database } = await renderAfterDeletion();

    expect(database.selectRows('SELECT * FROM pain_log')).toEqual([]);
  });
});

describe('AC12 deleting all data returns to the disclaimer with an empty history', () => {
  async function renderAfterDeletion() {
    await renderApp({ history: buildHistory({ sessions: buildSessions(3) }) });
    await deleteAllData();
  }

  it('returns to the disclaimer', async () => {
    await renderAfterDeletion();

    expect(queryHeading('This is not a medical device')).toBeVisible();
  });

  it('has an empty history after the next screening', async () => {
    await renderAfterDeletion();
    await pressButton('I understand');
    await answerScreening();
    await pressDelayedButton('Save and continue');

    await openTab('Progress');

    expect(queryHeading('Finish a session to see your history.')).toBeVisible();
  });
});
