import {
  DEFAULT_SETTINGS,
  type Entitlement,
  type PracticeHistory,
  type Settings,
} from '@plinth/domain';

import { createConnection, type Database } from '../src/lib/database/connection';
import { migrateDatabase } from '../src/lib/database/migrations';
import { writeEntitlement } from '../src/lib/database/repositories/entitlement';
import { writeLessonRead } from '../src/lib/database/repositories/lessonReads';
import { writePainLog } from '../src/lib/database/repositories/painLogs';
import { insertProfile } from '../src/lib/database/repositories/profile';
import { writeScreening } from '../src/lib/database/repositories/screenings';
import { writeSession } from '../src/lib/database/repositories/sessions';
import { writeSettings } from '../src/lib/database/repositories/settings';

/** The stored data of one user. Without `history` he has not accepted the disclaimer. */
export interface Scenario {
  history?: PracticeHistory;
  entitlement?: Entitlement;
  settings?: Partial<Settings>;
  readLessonIds?: string[];
}

/** Writes `scenario` to an empty `database` through the app's own repositories. */
export async function seedDatabase(database: Database, scenario: Scenario): Promise<void> {
  const { history, entitlement, settings, readLessonIds = [] } = scenario;
  if (!history) return;

  const connection = createConnection(database);
  const createdAt = history.screenings[0]?.screenedAt ?? 0;
  let idCount = 0;
  const createId = () => `seed-${++idCount}`;

  await migrateDatabase(connection);
  await insertProfile(connection, { id: createId(), disclaimerAcceptedAt: createdAt });
  for (const screening of history.screenings) await writeScreening(connection, screening, createId);
  for (const session of history.sessions) await writeSession(connection, session);
  for (const painLog of history.painLogs) await writePainLog(connection, painLog);
  for (const lessonId of readLessonIds) {
    await writeLessonRead(connection, { lessonId, readAt: createdAt });
  }
  if (entitlement) await writeEntitlement(connection, entitlement);
  if (settings) await writeSettings(connection, { ...DEFAULT_SETTINGS, ...settings });
}
