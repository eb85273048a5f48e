import {
  buildCheck,
  buildHistory,
  buildPainLog,
  buildSession,
  getTimeDaysAgo,
} from '../../test/builders';
import { listHistoryEntries } from './historyEntries';

it('interleaves sessions and standalone pain logs, newest first', () => {
  const history = buildHistory({
    sessions: [
      buildSession({ id: 'oldest', startedAt: getTimeDaysAgo(2) }),
      buildSession({ id: 'newest' }),
    ],
    painLogs: [buildPainLog({ id: 'middle', loggedAt: getTimeDaysAgo(1) })],
  });

  expect(listHistoryEntries(history).map(({ id }) => id)).toEqual(['newest', 'middle', 'oldest']);
});

it('attaches a check to its session', () => {
  const session = buildSession();
  const painLogs = [buildCheck(session)];

  expect(listHistoryEntries(buildHistory({ sessions: [session], painLogs }))).toMatchObject([
    { session, painLogs },
  ]);
});
