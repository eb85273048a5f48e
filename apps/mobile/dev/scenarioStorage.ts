import { openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '../src/lib/services';
import { createFakeFlagStorage } from './flagStorage.fake';
import { type Scenario, seedDatabase } from './seedDatabase';

/** In-memory storage holding `scenario`. The device's own database and flags are not opened. */
export function createScenarioStorage(
  scenario: Scenario,
): Pick<Services, 'openDatabase' | 'flagStorage'> {
  return {
    async openDatabase() {
      const database = await openDatabaseAsync(':memory:', { useNewConnection: true });
      await seedDatabase(database, scenario);
      return database;
    },
    flagStorage: createFakeFlagStorage(scenario.history !== undefined),
  };
}
