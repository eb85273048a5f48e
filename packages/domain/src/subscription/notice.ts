import { isEasingOff } from '../pain';
import { getProgramProgress } from '../program/programProgress';
import type { Entitlement, PracticeHistory } from '../records';
import { FREE_WEEK_COUNT, getPremiumStatus } from './access';

export interface PremiumNotice {
  reason: 'weekEarned' | 'lapsed' | 'unconfirmed';
  /** The earned week, if it needs premium. */
  lockedWeekIndex: number | null;
}

/** Decides what Home says about the subscription. A user who is easing off gets no offer. */
export function getPremiumNotice(
  history: PracticeHistory,
  entitlement: Entitlement,
  now: number,
): PremiumNotice | null {
  const status = getPremiumStatus(entitlement, now);
  if (status === 'active' || status === 'gracePeriod') return null;

  const { eligibleWeekIndex } = getProgramProgress(history, now);
  const lockedWeekIndex = eligibleWeekIndex > FREE_WEEK_COUNT ? eligibleWeekIndex : null;
  if (status !== 'free') return { reason: status, lockedWeekIndex };
  if (lockedWeekIndex === null || isEasingOff(history, now)) return null;
  return { reason: 'weekEarned', lockedWeekIndex };
}
