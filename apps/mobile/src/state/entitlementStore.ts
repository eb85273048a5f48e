import {
  type Entitlement,
  FREE_ENTITLEMENT,
  getOwnership,
  type Ownership,
  type PlanId,
  reconcileEntitlement,
  type StoreEntitlement,
} from '@plinth/domain';
import { createStore } from 'zustand';

import type { Connection } from '../lib/database/connection';
import { readEntitlement, writeEntitlement } from '../lib/database/repositories/entitlement';
import type { Services } from '../lib/services';

export type CheckoutOutcome = Ownership | 'cancelled';

export interface EntitlementState {
  entitlement: Entitlement;
  /** True while the store lists a purchase that awaits approval or payment. */
  hasPendingPurchase: boolean;
  /** Queries the store in the background. A failure is recorded and changes nothing. */
  refreshEntitlement: () => void;
  purchasePlan: (planId: PlanId) => Promise<CheckoutOutcome>;
  restorePurchases: () => Promise<CheckoutOutcome>;
  /** Drops the in-memory entitlement after the database was erased, and queries the store again. */
  resetEntitlement: () => void;
}

export async function loadEntitlementStore(
  connection: Connection,
  { billing, crashLogger }: Services,
) {
  const storedEntitlement = await readEntitlement(connection);
  const recordBillingError = (error: unknown) => crashLogger.recordError('billing_failed', error);
  const recordStorageError = (error: unknown) => crashLogger.recordError('storage_failed', error);
  // Sequence numbers order the store's responses, so that a stale one is discarded.
  let lastIssuedSequence = 0;
  let lastAppliedSequence = 0;

  return createStore<EntitlementState>((set, get) => {
    function applyResponse(storeEntitlement: StoreEntitlement, sequence: number) {
      const cached = get().entitlement;
      const entitlement = reconcileEntitlement(cached, storeEntitlement, Date.now());
      const ownership = getOwnership(storeEntitlement);
      const isInconclusive = ownership === 'unknown' && entitlement === cached;
      if (isInconclusive || sequence < lastAppliedSequence) return;
      lastAppliedSequence = sequence;

      // Memory is updated first: a user who has paid keeps access even if the next two steps fail.
      set({ entitlement, hasPendingPurchase: ownership === 'pending' });
      if (entitlement !== cached)
        writeEntitlement(connection, entitlement).catch(recordStorageError);
      billing.finishPurchases().catch(recordBillingError);
    }

    /** A checkout waits on the user, so its response is numbered on arrival, not at its start. */
    function applyCheckout(storeEntitlement: StoreEntitlement | null): CheckoutOutcome {
      if (!storeEntitlement) return 'cancelled';
      applyResponse(storeEntitlement, ++lastIssuedSequence);
      return getOwnership(storeEntitlement);
    }

    function refreshEntitlement() {
      const sequence = ++lastIssuedSequence;
      billing
        .getEntitlement()
        .then((storeEntitlement) => applyResponse(storeEntitlement, sequence))
        .catch(recordBillingError);
    }

    return {
      entitlement: storedEntitlement,
      hasPendingPurchase: false,
      refreshEntitlement,
      purchasePlan: async (planId) => applyCheckout(await billing.purchase(planId)),
      restorePurchases: async () => applyCheckout(await billing.restore()),
      resetEntitlement() {
        set({ entitlement: FREE_ENTITLEMENT });
        refreshEntitlement();
      },
    };
  });
}
