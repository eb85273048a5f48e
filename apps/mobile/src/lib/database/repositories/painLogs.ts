import type { PainFlag, PainLog } from '@plinth/domain';

import type { Connection } from '../connection';

type PainLogRow = Omit<PainLog, 'flags'> & { flags: string };

export async function readPainLogs(connection: Connection): Promise<PainLog[]> {
  const rows = await connection.selectRows<PainLogRow>(
    `SELECT id, session_id AS sessionId, logged_at AS loggedAt, local_date AS localDate, pain,
       flags, effort, note
     FROM pain_log ORDER BY logged_at, rowid`,
  );
  return rows.map((row) => ({ ...row, flags: JSON.parse(row.flags) as PainFlag[] }));
}

export function writePainLog(connection: Connection, painLog: PainLog): Promise<void> {
  return connection.runStatement(
    `REPLACE INTO pain_log (id, session_id, logged_at, local_date, pain, flags, effort, note)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      painLog.id,
      painLog.sessionId,
      painLog.loggedAt,
      painLog.localDate,
      painLog.pain,
      JSON.stringify(painLog.flags),
      painLog.effort,
      painLog.note,
    ],
  );
}

export function deletePainLog(connection: Connection, painLogId: string): Promise<void> {
  return connection.runStatement('DELETE FROM pain_log WHERE id = ?', [painLogId]);
}
