import type { LocalDate, PainLog, PracticeHistory, Session } from '../records';

/** A session with its pain logs, or one standalone pain log when `session` is null. */
export interface HistoryEntry {
  id: string;
  timestamp: number;
  localDate: LocalDate;
  session: Session | null;
  painLogs: PainLog[];
}

/** Returns the entries newest first. */
export function listHistoryEntries({ sessions, painLogs }: PracticeHistory): HistoryEntry[] {
  const entriesById = new Map<string | null, HistoryEntry>();
  for (const session of sessions) {
    const { id, startedAt: timestamp, localDate } = session;
    entriesById.set(id, { id, timestamp, localDate, session, painLogs: [] });
  }
  for (const painLog of painLogs) {
    const { id, loggedAt: timestamp, localDate } = painLog;
    const sessionEntry = entriesById.get(painLog.sessionId);
    if (sessionEntry) sessionEntry.painLogs.push(painLog);
    else entriesById.set(id, { id, timestamp, localDate, session: null, painLogs: [painLog] });
  }
  return [...entriesById.values()].sort((first, second) => second.timestamp - first.timestamp);
}
