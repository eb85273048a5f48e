import type { NativeProduct, PricingPhase } from './nativeSchemas';
import { selectOffer } from './products';

type Offer = NativeProduct['offers'][number];

const RECURRING_PHASE: PricingPhase = {
  price: '34,99 €',
  isFree: false,
  period: 'P1Y',
  cycleCount: 0,
};
const TRIAL_PHASE: PricingPhase = { price: '0,00 €', isFree: true, period: 'P1W', cycleCount: 1 };
const BASE_OFFER: Offer = { token: 'base', isEligible: true, phases: [RECURRING_PHASE] };
const TRIAL_OFFER: Offer = {
  token: 'trial',
  isEligible: true,
  phases: [TRIAL_PHASE, RECURRING_PHASE],
};

function selectAnnualOffer(...offers: Offer[]) {
  return selectOffer([{ productId: 'plinth.premium.annual', offers }], 'annual');
}

describe('selectOffer', () => {
  it('prefers the free trial, priced at what follows it', () => {
    expect(selectAnnualOffer(BASE_OFFER, TRIAL_OFFER)).toEqual({
      plan: { id: 'annual', price: '34,99 €', trial: { count: 7, unit: 'day' } },
      offerToken: 'trial',
    });
  });

  it('selects the base price when the user is not eligible for the trial', () => {
    expect(selectAnnualOffer({ ...TRIAL_OFFER, isEligible: false }, BASE_OFFER)).toEqual({
      plan: { id: 'annual', price: '34,99 €', trial: null },
      offerToken: 'base',
    });
  });

  it.each([
    ['P3D', 1, { count: 3, unit: 'day' }],
    ['P1W', 2, { count: 14, unit: 'day' }],
    ['P4W2D', 1, { count: 30, unit: 'day' }],
    ['P1M', 1, { count: 1, unit: 'month' }],
    ['P1Y', 1, { count: 12, unit: 'month' }],
  ])('reads a trial period of %s with cycleCount %i', (period, cycleCount, expectedTrial) => {
    const phases = [{ ...TRIAL_PHASE, period, cycleCount }, RECURRING_PHASE];

    expect(selectAnnualOffer({ ...TRIAL_OFFER, phases })?.plan.trial).toEqual(expectedTrial);
  });

  it('skips an offer with a temporary discount', () => {
    const discountPhase = { ...RECURRING_PHASE, price: '9,99 €', cycleCount: 1 };
    const discountOffer = { ...TRIAL_OFFER, phases: [TRIAL_PHASE, discountPhase, RECURRING_PHASE] };

    expect(selectAnnualOffer(discountOffer, BASE_OFFER)?.offerToken).toBe('base');
  });

  it('skips an offer that recurs at another period than its plan', () => {
    const phases = [{ ...RECURRING_PHASE, period: 'P1M' }];

    expect(selectAnnualOffer({ ...BASE_OFFER, phases })).toBeUndefined();
  });

  it('returns undefined for a product that the store did not return', () => {
    expect(selectOffer([], 'annual')).toBeUndefined();
  });
});
