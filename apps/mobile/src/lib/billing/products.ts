import { DAYS_PER_WEEK, type PlanId } from '@plinth/domain';

import type { Plan, TrialLength } from '../services/billing';
import type { NativeProduct, PricingPhase } from './nativeSchemas';

const MONTHS_PER_YEAR = 12;

/** In display order. */
export const PLAN_IDS: PlanId[] = ['annual', 'monthly'];

/** The same in both stores. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  annual: 'plinth.premium.annual',
  monthly: 'plinth.premium.monthly',
};

const BILLING_PERIODS: Record<PlanId, string> = { annual: 'P1Y', monthly: 'P1M' };

interface SelectedOffer {
  plan: Plan;
  offerToken: string | null;
}

function getTrialLength({ period, cycleCount }: PricingPhase): TrialLength {
  function countUnits(designator: 'Y' | 'M' | 'W' | 'D'): number {
    const [, digits = '0'] = new RegExp(`(\\d+)${designator}`).exec(period) ?? [];
    return Number(digits) * cycleCount;
  }

  const monthCount = countUnits('Y') * MONTHS_PER_YEAR + countUnits('M');
  const dayCount = countUnits('W') * DAYS_PER_WEEK + countUnits('D');
  return monthCount > 0 ? { count: monthCount, unit: 'month' } : { count: dayCount, unit: 'day' };
}

/**
 * Returns null unless `phases` are an optional free trial and then one price that recurs at the
 * plan's period, because the paywall would state any other terms incorrectly.
 */
function toPlan(planId: PlanId, phases: PricingPhase[]): Plan | null {
  const trialPhase = phases[0]?.isFree ? phases[0] : null;
  const paidPhase = phases[trialPhase ? 1 : 0];
  if (paidPhase?.period !== BILLING_PERIODS[planId] || paidPhase.cycleCount !== 0) return null;
  return { id: planId, price: paidPhase.price, trial: trialPhase && getTrialLength(trialPhase) };
}

/** Selects the free trial of `planId` if the user is eligible for one, or else its base price. */
export function selectOffer(products: NativeProduct[], planId: PlanId): SelectedOffer | undefined {
  const offers = products.find(({ productId }) => productId === PRODUCT_IDS[planId])?.offers ?? [];
  const candidates = offers.flatMap(({ isEligible, phases, token = null }) => {
    const plan = toPlan(planId, phases);
    return isEligible && plan ? [{ plan, offerToken: token }] : [];
  });
  return candidates.find(({ plan }) => plan.trial !== null) ?? candidates[0];
}
