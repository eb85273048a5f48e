import { type Entitlement, FREE_ENTITLEMENT } from '@plinth/domain';

import type { Billing } from '../src/lib/services/billing';

export interface FakeBillingSwitches {
  isOffline: boolean;
}

export interface FakeBilling extends Billing {
  switches: FakeBillingSwitches;
}

export interface FakeBillingOptions extends Partial<FakeBillingSwitches> {
  /** What the store account owns at the start. */
  entitlement?: Entitlement;
}

export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const { entitlement = FREE_ENTITLEMENT, isOffline = false } = options;
  return {
    switches: { isOffline },
    getPlans: async () => [],
    purchase: async () => {},
    restore: async () => {},
    getEntitlement: async () => entitlement,
    openManage: async () => {},
  };
}
