import type { Screening, ScreeningAnswers } from '@plinth/domain';

import type { Connection } from '../connection';

type ScreeningRow = Omit<Screening, 'answers'> & { answers: string };

/** Ordered by insertion, so the latest screening stays last even if the clock was set back. */
export async function readScreenings(connection: Connection): Promise<Screening[]> {
  const rows = await connection.selectRows<ScreeningRow>(
    `SELECT screened_at AS screenedAt, local_date AS localDate, track,
       (SELECT json_group_object(question_key, json(value)) FROM screening_answer
        WHERE screening_id = screening.id) AS answers
     FROM screening ORDER BY id`,
  );
  return rows.map((row) => ({ ...row, answers: JSON.parse(row.answers) as ScreeningAnswers }));
}

/** Saves the screening, its answers and the updated profile in one transaction. */
export function writeScreening(
  connection: Connection,
  { screenedAt, localDate, track, answers }: Screening,
  createId: () => string,
): Promise<void> {
  return connection.runTransaction(async (database) => {
    await database.runAsync(
      'INSERT INTO screening (screened_at, local_date, track) VALUES (?, ?, ?)',
      [screenedAt, localDate, track],
    );
    for (const [questionKey, value] of Object.entries(answers)) {
      await database.runAsync(
        `INSERT INTO screening_answer (id, screening_id, screened_at, question_key, value)
         VALUES (?, (SELECT max(id) FROM screening), ?, ?, ?)`,
        [createId(), screenedAt, questionKey, JSON.stringify(value)],
      );
    }
    await database.runAsync(
      'UPDATE profile SET goal = ?, weeks_since_surgery = ?, track = ?, screened_at = ?',
      [answers.goal, answers.weeksSinceSurgery, track, screenedAt],
    );
  });
}
