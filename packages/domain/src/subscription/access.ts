import type { Entitlement } from '../records';
import { HOUR_MS } from '../time';

export const FREE_WEEK_COUNT = 1;
export const FREE_CHART_DAY_COUNT = 7;
const GRACE_PERIOD_MS = 168 * HOUR_MS;

/** The entitlement before the store has ever answered. */
export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: 'none',
  expiresAt: null,
  checkedAt: 0,
};

export type GatedFeature =
  | { kind: 'programWeek'; weekIndex: number }
  /** Charts that reach back further than `FREE_CHART_DAY_COUNT`. */
  | { kind: 'fullCharts' }
  | { kind: 'report' }
  | { kind: 'csvExport' };

export type PremiumStatus =
  | 'free'
  | 'active'
  /** `expiresAt` has passed with no answer from the store; premium is still honoured. */
  | 'gracePeriod'
  /** The grace period has also passed with no answer from the store. */
  | 'unconfirmed'
  /** The store has confirmed that the subscription ended. */
  | 'lapsed';

export function getGracePeriodEnd(entitlement: Entitlement): number {
  return (entitlement.expiresAt ?? entitlement.checkedAt) + GRACE_PERIOD_MS;
}

export function isPremiumActive(entitlement: Entitlement, now: number): boolean {
  return entitlement.premium && now <= getGracePeriodEnd(entitlement);
}

export function getPremiumStatus(entitlement: Entitlement, now: number): PremiumStatus {
  if (!entitlement.premium) return entitlement.plan === 'none' ? 'free' : 'lapsed';
  if (!isPremiumActive(entitlement, now)) return 'unconfirmed';
  return entitlement.expiresAt !== null && now > entitlement.expiresAt ? 'gracePeriod' : 'active';
}

/** The single gate for every paid feature. */
export function canAccessFeature(
  feature: GatedFeature,
  entitlement: Entitlement,
  now: number,
): boolean {
  const isFree = feature.kind === 'programWeek' && feature.weekIndex <= FREE_WEEK_COUNT;
  return isFree || isPremiumActive(entitlement, now);
}
