import { PLANNED_SESSIONS_PER_WEEK, sumSessionCredit } from '../program';
import type { LocalDate, PracticeHistory, Session } from '../records';
import {
  addCalendarDays,
  countCalendarDays,
  type DateRange,
  DAYS_PER_WEEK,
  filterByDateRange,
  toLocalDate,
} from '../time';

/** One 7-day period. Periods are independent of program weeks, which can end after 4 days. */
export interface WeeklyStats extends DateRange {
  sessions: Session[];
  credit: number;
  practisedDayCount: number;
  /** From 0 to 1. */
  adherence: number;
  /** From 0 to 1. */
  regularity: number;
}

export function getAdherence(credit: number, plannedCount: number): number {
  return Math.min(1, credit / plannedCount);
}

/** Returns the days from the earliest screening or session up to today. */
export function getRecordedRange(
  { screenings, sessions }: PracticeHistory,
  now: number,
): DateRange {
  const today = toLocalDate(now);
  const startDate = [...screenings, ...sessions].reduce(
    (earliest, { localDate }) => (localDate < earliest ? localDate : earliest),
    screenings[0]?.localDate ?? today,
  );
  return { startDate, endDate: today };
}

function getPeriodIndex(firstDate: LocalDate, localDate: LocalDate): number {
  return Math.max(0, Math.floor(countCalendarDays(firstDate, localDate) / DAYS_PER_WEEK));
}

function getPeriodDates(firstDate: LocalDate, periodIndex: number): DateRange {
  const startDate = addCalendarDays(firstDate, periodIndex * DAYS_PER_WEEK);
  return { startDate, endDate: addCalendarDays(startDate, DAYS_PER_WEEK - 1) };
}

function createWeeklyStats(period: DateRange, sessions: Session[]): WeeklyStats {
  const credit = sumSessionCredit(sessions);
  const practisedDayCount = new Set(sessions.map((session) => session.localDate)).size;
  return {
    ...period,
    sessions,
    credit,
    practisedDayCount,
    adherence: getAdherence(credit, PLANNED_SESSIONS_PER_WEEK),
    regularity: practisedDayCount / DAYS_PER_WEEK,
  };
}

/**
 * Returns the periods from the first record to today, oldest first, including empty ones.
 * @param range Limits the result to the periods that overlap it.
 */
export function getWeeklyStats(
  history: PracticeHistory,
  now: number,
  range?: DateRange,
): WeeklyStats[] {
  if (history.screenings.length + history.sessions.length === 0) return [];

  const recordedRange = getRecordedRange(history, now);
  const firstDate = recordedRange.startDate;
  const { startDate, endDate } = range ?? recordedRange;
  const firstIndex = getPeriodIndex(firstDate, startDate);
  const lastIndex = getPeriodIndex(firstDate, endDate);
  const coveredSessions = filterByDateRange(history.sessions, {
    startDate: getPeriodDates(firstDate, firstIndex).startDate,
    endDate: getPeriodDates(firstDate, lastIndex).endDate,
  });

  const sessionsByPeriod = Array.from({ length: lastIndex - firstIndex + 1 }, (): Session[] => []);
  for (const session of coveredSessions) {
    sessionsByPeriod[getPeriodIndex(firstDate, session.localDate) - firstIndex]?.push(session);
  }
  return sessionsByPeriod.map((sessions, offset) =>
    createWeeklyStats(getPeriodDates(firstDate, firstIndex + offset), sessions),
  );
}

export function getCurrentWeeklyStats(history: PracticeHistory, now: number): WeeklyStats {
  const { startDate: firstDate, endDate: today } = getRecordedRange(history, now);
  const period = getPeriodDates(firstDate, getPeriodIndex(firstDate, today));
  return createWeeklyStats(period, filterByDateRange(history.sessions, period));
}
