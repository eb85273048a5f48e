import {
  DAY_MS,
  type Entitlement,
  FREE_ENTITLEMENT,
  isPremiumActive,
  type PlanId,
  type StoreEntitlement,
  type StorePurchase,
  UNREACHABLE_STORE,
} from '@plinth/domain';

import { PLAN_IDS } from '../src/lib/billing/products';
import type { Billing, TrialLength } from '../src/lib/services/billing';

const PRICES: Record<PlanId, string> = { annual: '£29.99', monthly: '£4.99' };
const PERIOD_DAY_COUNTS: Record<PlanId, number> = { annual: 365, monthly: 30 };
const TRIAL: TrialLength = { count: 7, unit: 'day' };

export interface FakeBillingSwitches {
  latencyMs: number;
  isOffline: boolean;
  /** Purchases are refused, and the sign-in of a restore is cancelled. */
  isRefusing: boolean;
  /** New purchases stay pending until `setPurchaseState` is called. */
  needsApproval: boolean;
  hasUsedTrial: boolean;
  /** The next restore finds an annual subscription that was bought on another phone. */
  hasRestorablePurchase: boolean;
  /** The current subscription has expired. A new purchase turns this off. */
  isExpired: boolean;
}

export interface FakeBilling extends Billing {
  switches: FakeBillingSwitches;
  /** Approves or refunds the current purchase, as the store does outside the app. */
  setPurchaseState(state: StorePurchase['state']): void;
  /** Unlike an assignment to `switches`, this also makes the app query the store again. */
  updateSwitches(changes: Partial<FakeBillingSwitches>): void;
}

export interface FakeBillingOptions extends Partial<FakeBillingSwitches> {
  /** What the store account owns at the start. */
  entitlement?: Entitlement;
}

function toPurchase(entitlement: Entitlement): StorePurchase | null {
  const { plan, expiresAt } = entitlement;
  if (plan === 'none' || !isPremiumActive(entitlement, Date.now())) return null;
  return { plan, state: 'purchased', expiresAt };
}

/** An in-memory store with one account. Its subscriptions do not renew. */
export function createFakeBilling(options: FakeBillingOptions = {}): FakeBilling {
  const { entitlement = FREE_ENTITLEMENT, ...switchOverrides } = options;
  const switches: FakeBillingSwitches = {
    latencyMs: 0,
    isOffline: false,
    isRefusing: false,
    needsApproval: false,
    hasUsedTrial: entitlement.plan !== 'none',
    hasRestorablePurchase: false,
    isExpired: false,
    ...switchOverrides,
  };
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  let purchase = toPurchase(entitlement);

  async function simulateLatency() {
    if (switches.latencyMs === 0) return;
    await new Promise((resolve) => setTimeout(resolve, switches.latencyMs));
  }

  function readAccount(): StoreEntitlement {
    if (switches.isOffline) return UNREACHABLE_STORE;
    const hasExpired = switches.isExpired || Date.now() > (purchase?.expiresAt ?? Infinity);
    return { purchases: purchase && !hasExpired ? [purchase] : [], isOnline: true };
  }

  function recordPurchase(plan: PlanId, state: StorePurchase['state']) {
    const dayCount = switches.hasUsedTrial ? PERIOD_DAY_COUNTS[plan] : TRIAL.count;
    purchase = { plan, state, expiresAt: Date.now() + dayCount * DAY_MS };
    Object.assign(switches, { hasUsedTrial: true, hasRestorablePurchase: false, isExpired: false });
  }

  return {
    switches,
    updateSwitches(changes) {
      Object.assign(switches, changes);
      notifyListeners();
    },
    setPurchaseState(state) {
      if (purchase) purchase = { ...purchase, state };
      notifyListeners();
    },
    async getPlans() {
      await simulateLatency();
      if (switches.isOffline) return [];
      const trial = switches.hasUsedTrial ? null : TRIAL;
      return PLAN_IDS.map((id) => ({ id, price: PRICES[id], trial }));
    },
    async purchase(planId) {
      await simulateLatency();
      if (switches.isOffline) return UNREACHABLE_STORE;
      if (switches.isRefusing) return null;
      recordPurchase(planId, switches.needsApproval ? 'pending' : 'purchased');
      return readAccount();
    },
    async restore() {
      await simulateLatency();
      if (switches.isOffline) return UNREACHABLE_STORE;
      if (switches.isRefusing) return null;
      if (switches.hasRestorablePurchase) recordPurchase('annual', 'purchased');
      return readAccount();
    },
    async getEntitlement() {
      // Read before the delay, so that a slow response is stale on arrival, as a real one can be.
      const storeEntitlement = readAccount();
      await simulateLatency();
      return storeEntitlement;
    },
    openManage: simulateLatency,
    finishPurchases: simulateLatency,
    addPurchaseListener(listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };
}
