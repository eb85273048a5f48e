/** Immutable updates that keep each array of a `PracticeHistory` ordered and free of repeated ids. */
import type { PainLog, PracticeHistory, Screening, Session } from './records';

function upsertRecord<T extends { id: string }>(
  records: T[],
  record: T,
  getTimestamp: (record: T) => number,
): T[] {
  const result = records.filter(({ id }) => id !== record.id);
  const previousIndex = result.findLastIndex(
    (other) => getTimestamp(other) <= getTimestamp(record),
  );
  result.splice(previousIndex + 1, 0, record);
  return result;
}

export function addScreening(history: PracticeHistory, screening: Screening): PracticeHistory {
  return { ...history, screenings: [...history.screenings, screening] };
}

export function upsertSession(history: PracticeHistory, session: Session): PracticeHistory {
  const sessions = upsertRecord(history.sessions, session, ({ startedAt }) => startedAt);
  return { ...history, sessions };
}

export function upsertPainLog(history: PracticeHistory, painLog: PainLog): PracticeHistory {
  const painLogs = upsertRecord(history.painLogs, painLog, ({ loggedAt }) => loggedAt);
  return { ...history, painLogs };
}

/** Also removes the pain logs that belong to the session. */
export function removeSession(history: PracticeHistory, sessionId: string): PracticeHistory {
  return {
    ...history,
    sessions: history.sessions.filter((session) => session.id !== sessionId),
    painLogs: history.painLogs.filter((painLog) => painLog.sessionId !== sessionId),
  };
}

export function removePainLog(history: PracticeHistory, painLogId: string): PracticeHistory {
  return { ...history, painLogs: history.painLogs.filter(({ id }) => id !== painLogId) };
}
