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

export function isPremiumActive(entitlement: Entitlement, now: number): boolean {
  const validUntil = (entitlement.expiresAt ?? entitlement.checkedAt) + GRACE_PERIOD_MS;
  return entitlement.premium && now <= validUntil;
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
