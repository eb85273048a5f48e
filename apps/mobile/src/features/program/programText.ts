import {
  CALENDAR_COMPLETION_CREDIT,
  type EaseOffStatus,
  type LocalDate,
  PROGRAM_WEEK_COUNT,
  type ProgramProgress,
  type ProgramWeek,
  type StartDecision,
  toLocalDate,
  WEEK_COMPLETION_CREDIT,
} from '@plinth/domain';

import type { DateFormatter } from '../../lib/format/dates';
import { formatCount } from '../../lib/format/numbers';

export function describeWeekState(week: ProgramWeek, progress: ProgramProgress): string {
  if (week.needsPremium) {
    return week.index <= progress.eligibleWeekIndex
      ? 'Locked · Earned, needs Premium'
      : 'Locked · Premium';
  }
  if (week.state === 'locked') return `Locked · Opens after week ${week.index - 1}`;
  return week.state === 'completed' ? 'Completed' : 'Now';
}

/** A week's own purpose can ask for squeezes, so it is withheld while the user is easing off. */
export function describeWeekPurpose(week: ProgramWeek, easeOff: EaseOffStatus | null): string {
  if (!easeOff) return week.purpose;
  return easeOff.reason === 'bleedingOrFever'
    ? 'We don’t recommend a session today. See a professional first.'
    : 'Release work only, while you ease off. It counts towards the week.';
}

/** Says what the earned week still needs. */
export function describeRemainingWork(
  { eligibleWeekIndex, eligibleWeek }: ProgramProgress,
  today: LocalDate,
  dates: DateFormatter,
): string {
  const { credit, calendarCompletionDate } = eligibleWeek;
  const outcome =
    eligibleWeekIndex === PROGRAM_WEEK_COUNT
      ? 'You finish'
      : `You earn week ${eligibleWeekIndex + 1}`;
  const opening = `${formatCount(credit, 'session')} done. ${outcome}`;
  const calendarShortfall = CALENDAR_COMPLETION_CREDIT - credit;
  const fullShortfall = WEEK_COMPLETION_CREDIT - credit;

  if (calendarCompletionDate === null) {
    return `${opening} after ${fullShortfall}, or after ${calendarShortfall} once 7 days have passed.`;
  }
  if (today >= calendarCompletionDate) return `${opening} after ${calendarShortfall} more.`;
  const date = dates.formatWeekdayDate(calendarCompletionDate);
  const condition = calendarShortfall > 0 ? ` with ${calendarShortfall} more` : '';
  return `${opening} after ${fullShortfall} more, or on ${date}${condition}.`;
}

export function describeStartDecision(
  decision: Exclude<StartDecision, { outcome: 'allowed' }>,
  dates: DateFormatter,
): string {
  if (decision.outcome === 'needsConfirmation') {
    return 'You are easing off because you recently reported pain or another warning sign. Squeezing now can make it worse.';
  }
  switch (decision.reason) {
    case 'easingOff':
      return 'This optional session is closed while you ease off after recent pain or another warning sign.';
    case 'recentRetake':
      return `Your recent screening put release work first, so this optional session is closed until ${dates.formatWeekdayDate(toLocalDate(decision.endsAt))}.`;
    case 'needsReleaseSessions':
      return 'This optional session is open only when your last two sessions were release sessions.';
  }
}
