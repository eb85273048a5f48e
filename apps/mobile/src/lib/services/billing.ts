import type { Entitlement, PlanId } from '@plinth/domain';

export interface Plan {
  id: PlanId;
  /** The store's localized price string. */
  price: string;
}

export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<unknown>;
  restore(): Promise<unknown>;
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
}
