import { EASE_OFF_PAIN_THRESHOLD, type PeriodSummary, type WarningSign } from '@plinth/domain';

export const WARNING_SIGN_LABELS: Record<WarningSign['kind'], string> = {
  bleeding: 'Bleeding',
  bleedingOrFever: 'Bleeding or fever at screening',
  strongPain: `Pain of ${EASE_OFF_PAIN_THRESHOLD} or more`,
  burning: 'Burning',
};

export function formatSessionCounts({
  completedCount,
  partialCount,
  plannedCount,
}: PeriodSummary): string {
  return `${completedCount} completed and ${partialCount} partial of ${plannedCount} planned`;
}

export function formatLongestHold({ longestHoldSeconds }: PeriodSummary): string {
  return longestHoldSeconds > 0 ? `${longestHoldSeconds} s` : 'None';
}
