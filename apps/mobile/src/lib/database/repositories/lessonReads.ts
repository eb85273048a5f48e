import type { LessonRead } from '@plinth/domain';

import type { Connection } from '../connection';

export function readLessonReads(connection: Connection): Promise<LessonRead[]> {
  return connection.selectRows<LessonRead>(
    'SELECT lesson_id AS lessonId, read_at AS readAt FROM lesson_read ORDER BY read_at',
  );
}

export function writeLessonRead(connection: Connection, lessonRead: LessonRead): Promise<void> {
  return connection.runStatement('REPLACE INTO lesson_read (lesson_id, read_at) VALUES (?, ?)', [
    lessonRead.lessonId,
    lessonRead.readAt,
  ]);
}

export function deleteLessonRead(connection: Connection, lessonId: string): Promise<void> {
  return connection.runStatement('DELETE FROM lesson_read WHERE lesson_id = ?', [lessonId]);
}
