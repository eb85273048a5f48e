import type { Entitlement, LocalDate, PracticeHistory, Session } from '../records';
import { canAccessFeature, FREE_WEEK_COUNT } from '../subscription/access';
import { addCalendarDays, toLocalDate } from '../time';
import { PROGRAM_WEEK_COUNT } from './catalog';

export const WEEK_COMPLETION_CREDIT = 8;
export const CALENDAR_COMPLETION_CREDIT = 4;
const CALENDAR_COMPLETION_DAYS = 7;
const PARTIAL_SESSION_CREDIT = 0.5;

interface WeekProgress {
  credit: number;
  /** The date from which `CALENDAR_COMPLETION_CREDIT` is enough; null before the first session. */
  calendarCompletionDate: LocalDate | null;
  isCompleted: boolean;
}

export interface ProgramProgress {
  /** The week that practice has earned, whether or not the user has premium. */
  eligibleWeekIndex: number;
  /** `isCompleted` is true only for week 8, which then continues. */
  eligibleWeek: WeekProgress;
}

export function sumSessionCredit(sessions: Session[]): number {
  return sessions.reduce(
    (sum, session) => sum + (session.status === 'completed' ? 1 : PARTIAL_SESSION_CREDIT),
    0,
  );
}

function getWeekProgress(history: PracticeHistory, weekIndex: number, now: number): WeekProgress {
  const sessions = history.sessions.filter((session) => session.weekIndex === weekIndex);
  const [firstSession] = sessions;
  if (!firstSession) return { credit: 0, calendarCompletionDate: null, isCompleted: false };

  const credit = sumSessionCredit(sessions);
  const calendarCompletionDate = addCalendarDays(firstSession.localDate, CALENDAR_COMPLETION_DAYS);
  const requiredCredit =
    toLocalDate(now) >= calendarCompletionDate
      ? CALENDAR_COMPLETION_CREDIT
      : WEEK_COMPLETION_CREDIT;
  return { credit, calendarCompletionDate, isCompleted: credit >= requiredCredit };
}

export function getProgramProgress(history: PracticeHistory, now: number): ProgramProgress {
  const highestWeekIndex = history.sessions.reduce(
    (highest, session) => Math.max(highest, session.weekIndex),
    1,
  );
  const highestWeek = getWeekProgress(history, highestWeekIndex, now);
  if (!highestWeek.isCompleted || highestWeekIndex === PROGRAM_WEEK_COUNT) {
    return { eligibleWeekIndex: highestWeekIndex, eligibleWeek: highestWeek };
  }
  const eligibleWeekIndex = highestWeekIndex + 1;
  return { eligibleWeekIndex, eligibleWeek: getWeekProgress(history, eligibleWeekIndex, now) };
}

/** Returns the week that the user practises: the earned week, or the free week without premium. */
export function getPracticeWeekIndex(
  eligibleWeekIndex: number,
  entitlement: Entitlement,
  now: number,
): number {
  return canAccessFeature({ kind: 'programWeek', weekIndex: eligibleWeekIndex }, entitlement, now)
    ? eligibleWeekIndex
    : FREE_WEEK_COUNT;
}
