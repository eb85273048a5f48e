import {
  addScreening,
  type PainLog,
  type PracticeHistory,
  removePainLog,
  removeSession,
  type Screening,
  type Session,
  upsertPainLog,
  upsertSession,
} from '@plinth/domain';
import { createStore } from 'zustand';

import type { Connection } from '../lib/database/connection';
import { deletePainLog, readPainLogs, writePainLog } from '../lib/database/repositories/painLogs';
import { readScreenings, writeScreening } from '../lib/database/repositories/screenings';
import { deleteSession, readSessions, writeSession } from '../lib/database/repositories/sessions';

export interface HistoryState {
  history: PracticeHistory;
  saveScreening: (screening: Screening) => Promise<void>;
  /** Writes a running session to SQLite only, so that no screen recomputes during the session. */
  saveCheckpoint: (session: Session) => Promise<void>;
  saveSession: (session: Session) => Promise<void>;
  savePainLog: (painLog: PainLog) => Promise<void>;
  deleteSession: (sessionId: string) => Promise<void>;
  deletePainLog: (painLogId: string) => Promise<void>;
}

export async function loadHistoryStore(connection: Connection, createId: () => string) {
  const storedHistory: PracticeHistory = {
    screenings: await readScreenings(connection),
    sessions: await readSessions(connection),
    painLogs: await readPainLogs(connection),
  };

  return createStore<HistoryState>((set) => ({
    history: storedHistory,
    async saveScreening(screening) {
      await writeScreening(connection, screening, createId);
      set(({ history }) => ({ history: addScreening(history, screening) }));
    },
    saveCheckpoint: (session) => writeSession(connection, session),
    async saveSession(session) {
      await writeSession(connection, session);
      set(({ history }) => ({ history: upsertSession(history, session) }));
    },
    async savePainLog(painLog) {
      await writePainLog(connection, painLog);
      set(({ history }) => ({ history: upsertPainLog(history, painLog) }));
    },
    async deleteSession(sessionId) {
      await deleteSession(connection, sessionId);
      set(({ history }) => ({ history: removeSession(history, sessionId) }));
    },
    async deletePainLog(painLogId) {
      await deletePainLog(connection, painLogId);
      set(({ history }) => ({ history: removePainLog(history, painLogId) }));
    },
  }));
}
