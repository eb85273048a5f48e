import {
  addCalendarDays,
  type EaseOffStatus,
  type HoldTargetChange,
  type LocalDate,
  type PainLog,
  toLocalDate,
} from '@plinth/domain';

import type { DateFormatter } from '../../lib/format/dates';
import { formatList } from '../../lib/format/lists';

const HOLD_CHANGE_REASONS: Record<HoldTargetChange, string> = {
  increased:
    'You finished three squeeze sessions comfortably, so each slow hold is a second longer.',
  resetByInactivity:
    'It has been two weeks or more since your last squeeze session, so you build up again from the start.',
  resetByScreening: 'A screening put release work first, so you build up again from the start.',
};

export function describeHoldChange(seconds: number, change: HoldTargetChange) {
  return {
    title: `Your holds ${change === 'increased' ? 'are now' : 'are back to'} ${seconds} seconds`,
    message: HOLD_CHANGE_REASONS[change],
  };
}

function describeSymptoms({ pain, flags }: PainLog): string {
  const painText = pain > 0 ? [`pain of ${pain}`] : [];
  return formatList([...painText, ...flags.filter((flag) => flag !== 'pain' || pain === 0)]);
}

function describeCause(easeOff: EaseOffStatus, today: LocalDate, dates: DateFormatter): string {
  const { reason, painLog, hasRecurringPain } = easeOff;
  if (!painLog) return 'You reported bleeding or a fever in your screening';
  if (reason === 'recentPain' && hasRecurringPain) {
    return 'You logged pain or burning more than once in the last 7 days';
  }
  const day =
    painLog.localDate === today ? 'today' : `on ${dates.formatWeekdayDate(painLog.localDate)}`;
  return `You logged ${describeSymptoms(painLog)} ${day}`;
}

function describeEnd(endsAt: number, today: LocalDate, dates: DateFormatter): string {
  const endDate = toLocalDate(endsAt);
  if (endDate === today) return `until ${dates.formatTime(endsAt)} today`;
  if (endDate === addCalendarDays(today, 1)) return 'until tomorrow';
  return `until ${dates.formatWeekdayDate(endDate)}`;
}

export function describeEaseOff(easeOff: EaseOffStatus, today: LocalDate, dates: DateFormatter) {
  return {
    title: `Easing off ${describeEnd(easeOff.endsAt, today, dates)}`,
    message: `${describeCause(easeOff, today, dates)}, so we suggest only release work for now.`,
  };
}
