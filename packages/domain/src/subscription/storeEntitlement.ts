import type { Entitlement, PlanId } from '../records';

export interface StorePurchase {
  plan: PlanId;
  state: 'purchased' | 'pending' | 'revoked';
  expiresAt: number | null;
}

/** What the store reports about the user's store account. */
export interface StoreEntitlement {
  purchases: StorePurchase[];
  /** Offline, both stores answer from a cache, so a missing purchase proves nothing. */
  isOnline: boolean;
}

export const UNREACHABLE_STORE: StoreEntitlement = { purchases: [], isOnline: false };

export type Ownership = 'owned' | 'pending' | 'notOwned' | 'unknown';

/** Google Play allows an account to own both plans, in which case the annual one is returned. */
function findOwnedPurchase(purchases: StorePurchase[]): StorePurchase | undefined {
  const ownedPurchases = purchases.filter(({ state }) => state === 'purchased');
  return ownedPurchases.find(({ plan }) => plan === 'annual') ?? ownedPurchases[0];
}

export function getOwnership({ purchases, isOnline }: StoreEntitlement): Ownership {
  if (findOwnedPurchase(purchases)) return 'owned';
  if (purchases.some(({ state }) => state === 'pending')) return 'pending';
  return isOnline ? 'notOwned' : 'unknown';
}

/**
 * Returns the entitlement to cache, which is `cached` itself when nothing changes. A lapse keeps
 * `plan`, which distinguishes a former subscriber from a user who never subscribed.
 */
export function reconcileEntitlement(
  cached: Entitlement,
  { purchases, isOnline }: StoreEntitlement,
  now: number,
): Entitlement {
  const owned = findOwnedPurchase(purchases);
  if (owned) return { premium: true, plan: owned.plan, expiresAt: owned.expiresAt, checkedAt: now };

  const isRevoked = purchases.some(
    ({ plan, state }) => plan === cached.plan && state === 'revoked',
  );
  const hasLapsed = cached.premium && (isOnline || isRevoked);
  return hasLapsed ? { ...cached, premium: false, checkedAt: now } : cached;
}
