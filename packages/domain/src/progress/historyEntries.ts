import type { LocalDate, PainLog, PracticeHistory, Session } from '../records';

/** A session with its pain logs, or one standalone pain log when `session` is null. */
export interface HistoryEntry {
  id: string;
  timestamp: number;
  localDate: LocalDate;
  session: Session | null;
  painLogs: PainLog[];
}

/** Returns the latest `maxEntryCount` entries, newest first. */
export function listHistoryEntries(
  { sessions, painLogs }: PracticeHistory,
  maxEntryCount: number,
): HistoryEntry[] {
  const entriesById = new Map<string, HistoryEntry>();
  for (const session of sessions.slice(-maxEntryCount)) {
    const { id, startedAt: timestamp, localDate } = session;
    entriesById.set(id, { id, timestamp, localDate, session, painLogs: [] });
  }
  for (const painLog of painLogs) {
    if (painLog.sessionId === null) {
      const { id, loggedAt: timestamp, localDate } = painLog;
      entriesById.set(id, { id, timestamp, localDate, session: null, painLogs: [painLog] });
    } else {
      entriesById.get(painLog.sessionId)?.painLogs.push(painLog);
    }
  }
  return [...entriesById.values()]
    .sort((first, second) => second.timestamp - first.timestamp)
    .slice(0, maxEntryCount);
}
