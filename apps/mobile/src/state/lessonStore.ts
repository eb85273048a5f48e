import { createStore } from 'zustand';

import type { Connection } from '../lib/database/connection';
import {
  deleteLessonRead,
  readLessonReads,
  writeLessonRead,
} from '../lib/database/repositories/lessonReads';

export interface LessonState {
  readLessonIds: string[];
  markLessonRead: (lessonId: string) => Promise<void>;
  markLessonUnread: (lessonId: string) => Promise<void>;
}

export async function loadLessonStore(connection: Connection) {
  const lessonReads = await readLessonReads(connection);

  return createStore<LessonState>((set) => ({
    readLessonIds: lessonReads.map(({ lessonId }) => lessonId),
    async markLessonRead(lessonId) {
      await writeLessonRead(connection, { lessonId, readAt: Date.now() });
      set(({ readLessonIds }) => ({ readLessonIds: [...new Set([...readLessonIds, lessonId])] }));
    },
    async markLessonUnread(lessonId) {
      await deleteLessonRead(connection, lessonId);
      set(({ readLessonIds }) => ({
        readLessonIds: readLessonIds.filter((id) => id !== lessonId),
      }));
    },
  }));
}
