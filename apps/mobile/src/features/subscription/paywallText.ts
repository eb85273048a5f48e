import {
  FREE_CHART_DAY_COUNT,
  FREE_WEEK_COUNT,
  type GatedFeature,
  type PlanId,
  PROGRAM_WEEK_COUNT,
} from '@plinth/domain';

import { STORE_NAME } from '../../lib/billing/labels';
import { formatCount } from '../../lib/format/numbers';
import type { Plan, TrialLength } from '../../lib/services/billing';

const BENEFITS: { kinds: GatedFeature['kind'][]; text: string }[] = [
  {
    kinds: ['programWeek'],
    text: `Weeks ${FREE_WEEK_COUNT + 1} to ${PROGRAM_WEEK_COUNT} of your program`,
  },
  { kinds: ['report'], text: 'A PDF report for your clinician' },
  { kinds: ['fullCharts', 'csvExport'], text: 'Full charts and data export' },
];

export const STORE_UNAVAILABLE_TITLE = 'Store unavailable, try later';

export const PERIOD_LABELS: Record<PlanId, string> = { annual: 'a year', monthly: 'a month' };

/** Lists what premium adds, starting with `feature`. */
export function listBenefits(feature: GatedFeature | undefined): string[] {
  const requested = BENEFITS.filter(({ kinds }) => feature && kinds.includes(feature.kind));
  return [...new Set([...requested, ...BENEFITS])].map(({ text }) => text);
}

interface FeatureText {
  title: string;
  lockedMessage: string;
  unlockedMessage: string;
}

function describeWeek(weekIndex: number, eligibleWeekIndex: number): FeatureText {
  const title = `Week ${weekIndex}`;
  if (weekIndex <= eligibleWeekIndex) {
    return {
      title,
      lockedMessage: `You’ve earned week ${weekIndex}. Premium opens it.`,
      unlockedMessage: `${title} is open.`,
    };
  }
  return {
    title,
    lockedMessage: `${title} needs Premium, and opens only once you’ve finished week ${weekIndex - 1}.`,
    unlockedMessage: `You’re on week ${eligibleWeekIndex}. ${title} opens once you’ve finished week ${weekIndex - 1}.`,
  };
}

export function describeFeature(
  feature: GatedFeature | undefined,
  eligibleWeekIndex: number,
): FeatureText {
  switch (feature?.kind) {
    case 'programWeek':
      return describeWeek(feature.weekIndex, eligibleWeekIndex);
    case 'fullCharts':
      return {
        title: 'Full charts',
        lockedMessage: `See further back than ${FREE_CHART_DAY_COUNT} days.`,
        unlockedMessage: 'Your full charts are open.',
      };
    case 'report':
      return {
        title: 'Your report',
        lockedMessage: 'Show your clinician how it’s going.',
        unlockedMessage: 'You can now make your report.',
      };
    case 'csvExport':
      return {
        title: 'Data export',
        lockedMessage: 'Take your entries into a spreadsheet.',
        unlockedMessage: 'You can now export your data.',
      };
    case undefined:
      return {
        title: 'Keep going',
        lockedMessage: 'The whole program, at your own pace.',
        unlockedMessage: `You’re on week ${eligibleWeekIndex} of ${PROGRAM_WEEK_COUNT}.`,
      };
  }
}

export function formatTrialLength({ count, unit }: TrialLength): string {
  return formatCount(count, unit);
}

export function describeCharge({ id, price, trial }: Plan): string {
  const charge = `${price} ${PERIOD_LABELS[id]}`;
  return trial
    ? `Free for ${formatTrialLength(trial)}, then ${charge}.`
    : `${charge}, starting today.`;
}

export function describeRenewal({ trial }: Plan): string {
  const renewal = `Renews automatically until you cancel in ${STORE_NAME}.`;
  return trial
    ? `${renewal} To pay nothing, cancel at least 24 hours before the trial ends.`
    : renewal;
}
