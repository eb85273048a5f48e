import {
  buildCheck,
  buildHistory,
  buildPainLog,
  buildSession,
  getTimeDaysAgo,
} from '../test/builders';
import { removeSession, upsertSession } from './history';

it('replaces a session that has the same id', () => {
  const partialSession = buildSession({ status: 'partial' });
  const completedSession = buildSession({ id: partialSession.id });

  const history = upsertSession(buildHistory({ sessions: [partialSession] }), completedSession);

  expect(history.sessions).toEqual([completedSession]);
});

it('keeps sessions in time order after the clock is set back', () => {
  const laterSession = buildSession();
  const earlierSession = buildSession({ startedAt: getTimeDaysAgo(1) });

  const history = upsertSession(buildHistory({ sessions: [laterSession] }), earlierSession);

  expect(history.sessions).toEqual([earlierSession, laterSession]);
});

it('removes only the linked pain logs with a session', () => {
  const session = buildSession();
  const standaloneLog = buildPainLog();
  const history = buildHistory({
    sessions: [session],
    painLogs: [buildCheck(session), standaloneLog],
  });

  expect(removeSession(history, session.id).painLogs).toEqual([standaloneLog]);
});
