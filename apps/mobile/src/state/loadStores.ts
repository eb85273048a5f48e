import { DEFAULT_SETTINGS } from '@plinth/domain';

import { createConnection } from '../lib/database/connection';
import { eraseDatabase, migrateDatabase } from '../lib/database/migrations';
import type { Services } from '../lib/services';
import { loadEntitlementStore } from './entitlementStore';
import { loadHistoryStore } from './historyStore';
import { loadLessonStore } from './lessonStore';
import { CUE_INTRODUCTION_FLAG, loadOnboardingStore } from './onboardingStore';
import { loadPendingCheckStore } from './pendingCheckStore';
import { loadSettingsStore } from './settingsStore';

export type Stores = Awaited<ReturnType<typeof loadStores>>;

/** Opens and migrates the database, then reads all of it into the stores. */
export async function loadStores(services: Services) {
  const connection = createConnection(await services.openDatabase());
  await migrateDatabase(connection);

  const onboarding = await loadOnboardingStore(connection, services);
  const history = await loadHistoryStore(connection, services.createId);
  const pendingCheck = await loadPendingCheckStore(services);
  const settings = await loadSettingsStore(connection);
  const lessons = await loadLessonStore(connection);
  const entitlement = await loadEntitlementStore(connection, services);

  /** Erases the flags and the database and empties every store, which shows the disclaimer. */
  async function eraseStoredData() {
    await services.flagStorage.removeItem(CUE_INTRODUCTION_FLAG);
    await eraseDatabase(connection);
    onboarding.setState({ hasAcceptedDisclaimer: false, hasSeenCueIntroduction: false });
    history.setState({ history: { screenings: [], sessions: [], painLogs: [] } });
    pendingCheck.getState().clearPendingCheck();
    settings.setState({ settings: DEFAULT_SETTINGS });
    lessons.setState({ readLessonIds: [] });
    entitlement.getState().resetEntitlement();
  }

  return { onboarding, history, pendingCheck, settings, lessons, entitlement, eraseStoredData };
}
