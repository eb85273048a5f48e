import type { Session } from '@plinth/domain';

import type { Connection } from '../connection';

type SessionRow = Omit<Session, 'discreet'> & { discreet: number };

export async function readSessions(connection: Connection): Promise<Session[]> {
  const rows = await connection.selectRows<SessionRow>(
    `SELECT id, template_id AS templateId, kind, week_index AS weekIndex, started_at AS startedAt,
       ended_at AS endedAt, local_date AS localDate, status, planned_seconds AS plannedSeconds,
       practised_seconds AS practisedSeconds, longest_hold_sec AS longestHoldSec, discreet
     FROM session ORDER BY started_at, rowid`,
  );
  return rows.map((row) => ({ ...row, discreet: row.discreet === 1 }));
}

/** An upsert rather than REPLACE, whose implicit delete would cascade to the session's pain logs. */
export function writeSession(connection: Connection, session: Session): Promise<void> {
  return connection.runStatement(
    `INSERT INTO session (id, template_id, kind, week_index, started_at, ended_at, local_date,
       status, planned_seconds, practised_seconds, longest_hold_sec, discreet)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET ended_at = excluded.ended_at, status = excluded.status,
       practised_seconds = excluded.practised_seconds,
       longest_hold_sec = excluded.longest_hold_sec, discreet = excluded.discreet`,
    [
      session.id,
      session.templateId,
      session.kind,
      session.weekIndex,
      session.startedAt,
      session.endedAt,
      session.localDate,
      session.status,
      session.plannedSeconds,
      session.practisedSeconds,
      session.longestHoldSec,
      Number(session.discreet),
    ],
  );
}

/** The foreign key cascades to the session's pain logs. */
export function deleteSession(connection: Connection, sessionId: string): Promise<void> {
  return connection.runStatement('DELETE FROM session WHERE id = ?', [sessionId]);
}
