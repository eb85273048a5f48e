import {
  buildCheck,
  buildHistory,
  buildPainLog,
  buildSession,
  getTimeDaysAgo,
} from '../../test/builders';
import { listHistoryEntries } from './historyEntries';

it.each([
  [10, ['newest', 'middle', 'oldest']],
  [2, ['newest', 'middle']],
])('interleaves up to %i sessions and standalone pain logs', (maxEntryCount, expectedIds) => {
  const history = buildHistory({
    sessions: [
      buildSession({ id: 'oldest', startedAt: getTimeDaysAgo(2) }),
      buildSession({ id: 'newest' }),
    ],
    painLogs: [buildPainLog({ id: 'middle', loggedAt: getTimeDaysAgo(1) })],
  });

  expect(listHistoryEntries(history, maxEntryCount).map(({ id }) => id)).toEqual(expectedIds);
});

it('attaches a check to its session', () => {
  const session = buildSession();
  const painLogs = [buildCheck(session)];

  expect(listHistoryEntries(buildHistory({ sessions: [session], painLogs }), 10)).toMatchObject([
    { session, painLogs },
  ]);
});
