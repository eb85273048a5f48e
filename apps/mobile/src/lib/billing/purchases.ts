import type { StorePurchase } from '@plinth/domain';

import type { NativePurchase } from './nativeSchemas';
import { PLAN_IDS, PRODUCT_IDS } from './products';

function getExpiry({ expiresAt, billingGraceExpiresAt = 0 }: NativePurchase): number | null {
  return expiresAt === undefined ? null : Math.max(expiresAt, billingGraceExpiresAt);
}

/**
 * Keeps the verified purchases of the app's plans. An unverified purchase proves neither ownership
 * nor a lapse, so it throws unless another purchase is owned.
 */
export function toStorePurchases(nativePurchases: NativePurchase[]): StorePurchase[] {
  const purchases = nativePurchases.flatMap((purchase) => {
    const { productId, state } = purchase;
    const plan = PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
    return plan && state !== 'unverified' ? [{ plan, state, expiresAt: getExpiry(purchase) }] : [];
  });

  const unverified = nativePurchases.find(({ state }) => state === 'unverified');
  if (unverified && !purchases.some(({ state }) => state === 'purchased')) {
    throw new Error(`The purchase of productId "${unverified.productId}" failed verification`);
  }
  return purchases;
}

/** Returns the tokens to finish. A pending or unverified purchase must stay unfinished. */
export function selectFinishableTokens(nativePurchases: NativePurchase[]): string[] {
  return nativePurchases
    .filter(({ state }) => state === 'purchased' || state === 'revoked')
    .flatMap(({ token }) => token ?? []);
}
