import type { PlanId, StoreEntitlement } from '@plinth/domain';

export interface TrialLength {
  count: number;
  unit: 'day' | 'month';
}

export interface Plan {
  id: PlanId;
  /** The store's localized price string. */
  price: string;
  /** Null when the user is not eligible for a free trial. */
  trial: TrialLength | null;
}

/** The methods that return a value report an unreachable store in it. A rejection is a fault. */
export interface Billing {
  /** Resolves with no plans while the store is unreachable. */
  getPlans(): Promise<Plan[]>;
  /** Resolves with null when the user cancels or the store refuses. */
  purchase(planId: PlanId): Promise<StoreEntitlement | null>;
  /** Resolves with null when the user cancels the sign-in. */
  restore(): Promise<StoreEntitlement | null>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's subscription settings, at `planId` where the store supports it. */
  openManage(planId?: PlanId): Promise<void>;
  /** Confirms delivery of every completed purchase. Google Play refunds after 3 days without it. */
  finishPurchases(): Promise<void>;
  /** Calls `listener` after a change outside `purchase`, such as a renewal, approval or refund. */
  addPurchaseListener(listener: () => void): { remove(): void };
}
