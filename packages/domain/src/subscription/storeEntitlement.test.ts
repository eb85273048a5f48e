import { buildEntitlement, getTimeDaysAgo, NOW } from '../../test/builders';
import { DAY_MS } from '../time';
import { FREE_ENTITLEMENT } from './access';
import { getOwnership, reconcileEntitlement, type StorePurchase } from './storeEntitlement';

const CACHED = buildEntitlement({ plan: 'annual', checkedAt: getTimeDaysAgo(2) });

function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { plan: 'annual', state: 'purchased', expiresAt: null, ...overrides };
}

const buildOnlineResponse = (...purchases: StorePurchase[]) => ({ purchases, isOnline: true });
const buildOfflineResponse = (...purchases: StorePurchase[]) => ({ purchases, isOnline: false });

describe('reconcileEntitlement', () => {
  it('caches the plan and expiry of an owned purchase', () => {
    const expiresAt = NOW + 30 * DAY_MS;
    const response = buildOnlineResponse(buildPurchase({ plan: 'monthly', expiresAt }));

    const entitlement = reconcileEntitlement(FREE_ENTITLEMENT, response, NOW);

    expect(entitlement).toEqual({ premium: true, plan: 'monthly', expiresAt, checkedAt: NOW });
  });

  it('accepts an owned purchase while offline', () => {
    const response = buildOfflineResponse(buildPurchase());

    expect(reconcileEntitlement(FREE_ENTITLEMENT, response, NOW).premium).toBe(true);
  });

  it('caches the annual plan when both are owned', () => {
    const response = buildOnlineResponse(buildPurchase({ plan: 'monthly' }), buildPurchase());

    expect(reconcileEntitlement(FREE_ENTITLEMENT, response, NOW).plan).toBe('annual');
  });

  it('ends premium and keeps the plan when nothing is owned online', () => {
    const entitlement = reconcileEntitlement(CACHED, buildOnlineResponse(), NOW);

    expect(entitlement).toMatchObject({ premium: false, plan: 'annual', checkedAt: NOW });
  });

  it('keeps the cache when nothing is owned offline', () => {
    expect(reconcileEntitlement(CACHED, buildOfflineResponse(), NOW)).toBe(CACHED);
  });

  it('ends premium on a revocation even while offline', () => {
    const response = buildOfflineResponse(buildPurchase({ state: 'revoked' }));

    expect(reconcileEntitlement(CACHED, response, NOW).premium).toBe(false);
  });

  it('ignores the revocation of another plan while offline', () => {
    const response = buildOfflineResponse(buildPurchase({ plan: 'monthly', state: 'revoked' }));

    expect(reconcileEntitlement(CACHED, response, NOW)).toBe(CACHED);
  });

  it('keeps premium when one plan is revoked and the other is owned', () => {
    const response = buildOnlineResponse(
      buildPurchase({ state: 'revoked' }),
      buildPurchase({ plan: 'monthly' }),
    );

    const entitlement = reconcileEntitlement(CACHED, response, NOW);

    expect(entitlement).toMatchObject({ premium: true, plan: 'monthly' });
  });

  it('grants nothing for a pending purchase', () => {
    const response = buildOnlineResponse(buildPurchase({ state: 'pending' }));

    expect(reconcileEntitlement(FREE_ENTITLEMENT, response, NOW)).toBe(FREE_ENTITLEMENT);
  });
});

describe('getOwnership', () => {
  const pendingPurchase = buildPurchase({ plan: 'monthly', state: 'pending' });

  it.each([
    ['owned', 'beside a pending purchase', buildOnlineResponse(pendingPurchase, buildPurchase())],
    ['pending', 'for a pending purchase alone', buildOnlineResponse(pendingPurchase)],
    ['notOwned', 'after a revocation', buildOnlineResponse(buildPurchase({ state: 'revoked' }))],
    ['notOwned', 'for no purchases online', buildOnlineResponse()],
    ['unknown', 'for no purchases offline', buildOfflineResponse()],
  ])('returns %s %s', (expectedOwnership, _condition, response) => {
    expect(getOwnership(response)).toBe(expectedOwnership);
  });
});
