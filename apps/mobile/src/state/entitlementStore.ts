import { type Entitlement, FREE_ENTITLEMENT } from '@plinth/domain';
import { createStore } from 'zustand';

import type { Connection } from '../lib/database/connection';
import { readEntitlement } from '../lib/database/repositories/entitlement';
import type { Services } from '../lib/services';

export interface EntitlementState {
  entitlement: Entitlement;
  /** Drops the in-memory entitlement after the database was erased. */
  resetEntitlement: () => void;
}

export async function loadEntitlementStore(connection: Connection, _services: Services) {
  const entitlement = await readEntitlement(connection);
  return createStore<EntitlementState>((set) => ({
    entitlement,
    resetEntitlement: () => set({ entitlement: FREE_ENTITLEMENT }),
  }));
}
