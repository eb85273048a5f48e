import { getTimeDaysAgo, NOW } from '@plinth/domain/test';

import type { NativePurchase } from './nativeSchemas';
import { selectFinishableTokens, toStorePurchases } from './purchases';

const PURCHASE: NativePurchase = {
  productId: 'plinth.premium.monthly',
  state: 'purchased',
  token: 'token-1',
};

describe('toStorePurchases', () => {
  it.each(['purchased', 'pending', 'revoked'] as const)('keeps a %s purchase', (state) => {
    expect(toStorePurchases([{ ...PURCHASE, state }])).toEqual([
      { plan: 'monthly', state, expiresAt: null },
    ]);
  });

  it('keeps a listed purchase whose expiry has passed', () => {
    const expiresAt = getTimeDaysAgo(1);

    expect(toStorePurchases([{ ...PURCHASE, expiresAt }])).toEqual([
      { plan: 'monthly', state: 'purchased', expiresAt },
    ]);
  });

  it.each([
    ['billingGraceExpiresAt', { expiresAt: getTimeDaysAgo(10), billingGraceExpiresAt: NOW }],
    ['expiresAt', { expiresAt: NOW, billingGraceExpiresAt: getTimeDaysAgo(10) }],
  ])('uses %s when it is the later date', (_field, dates) => {
    expect(toStorePurchases([{ ...PURCHASE, ...dates }])[0]?.expiresAt).toBe(NOW);
  });

  it('drops a product that is not a plan', () => {
    expect(toStorePurchases([{ ...PURCHASE, productId: 'plinth.other' }])).toEqual([]);
  });

  it('throws when the only purchase is unverified', () => {
    expect(() => toStorePurchases([{ ...PURCHASE, state: 'unverified' }])).toThrow(
      'failed verification',
    );
  });

  it('drops an unverified purchase beside an owned one', () => {
    expect(toStorePurchases([{ ...PURCHASE, state: 'unverified' }, PURCHASE])).toHaveLength(1);
  });
});

describe('selectFinishableTokens', () => {
  it.each(['purchased', 'revoked'] as const)('selects a %s purchase', (state) => {
    expect(selectFinishableTokens([{ ...PURCHASE, state }])).toEqual(['token-1']);
  });

  it.each(['pending', 'unverified'] as const)('omits a purchase that is %s', (state) => {
    expect(selectFinishableTokens([{ ...PURCHASE, state }])).toEqual([]);
  });
});
