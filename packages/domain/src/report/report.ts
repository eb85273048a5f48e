import { PLANNED_SESSIONS_PER_DAY, sumSessionCredit } from '../program';
import { getAdherence, getRecordedRange, getWeeklyStats } from '../progress';
import type { Goal, PainLog, PracticeHistory, Session, Track } from '../records';
import { getWeeksSinceSurgery } from '../screening';
import { countRangeDays, type DateRange, filterByDateRange, getStartOfDate } from '../time';
import { getWarningSigns, type WarningSign } from './warningSigns';

export const DEFAULT_REPORT_DAY_COUNT = 28;

export interface PeriodSummary extends DateRange {
  plannedCount: number;
  completedCount: number;
  partialCount: number;
  /** From 0 to 1. */
  adherence: number;
  practisedSeconds: number;
  longestHoldSeconds: number;
}

/** `goal`, `track` and `weeksSinceSurgery` are as of the last day of the report. */
export interface Report {
  goal: Goal;
  track: Track;
  weeksSinceSurgery: number | null;
  total: PeriodSummary;
  weeks: PeriodSummary[];
  warningSigns: WarningSign[];
  painLogs: PainLog[];
}

/** The result is reversed, with `startDate` after `endDate`, if the ranges do not overlap. */
function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

function summarizePeriod(candidateSessions: Session[], range: DateRange): PeriodSummary {
  const sessions = filterByDateRange(candidateSessions, range);
  const plannedCount = countRangeDays(range) * PLANNED_SESSIONS_PER_DAY;
  const completedCount = sessions.filter(({ status }) => status === 'completed').length;
  return {
    ...range,
    plannedCount,
    completedCount,
    partialCount: sessions.length - completedCount,
    adherence: getAdherence(sumSessionCredit(sessions), plannedCount),
    practisedSeconds: sessions.reduce((sum, session) => sum + session.practisedSeconds, 0),
    longestHoldSeconds: sessions.reduce((max, session) => Math.max(max, session.longestHoldSec), 0),
  };
}

/**
 * Clips `requestedRange` to the days from the first record to today.
 * Returns null if no session falls within it.
 */
export function buildReport(
  history: PracticeHistory,
  requestedRange: DateRange,
  now: number,
): Report | null {
  const range = intersectRanges(requestedRange, getRecordedRange(history, now));
  const sessions = filterByDateRange(history.sessions, range);
  const screening =
    history.screenings.findLast(({ localDate }) => localDate <= range.endDate) ??
    history.screenings[0];
  if (sessions.length === 0 || !screening) return null;

  const painLogs = filterByDateRange(history.painLogs, range);
  return {
    goal: screening.answers.goal,
    track: screening.track,
    weeksSinceSurgery: getWeeksSinceSurgery(screening, getStartOfDate(range.endDate)),
    total: summarizePeriod(sessions, range),
    weeks: getWeeklyStats(history, now, range).map((week) =>
      summarizePeriod(week.sessions, intersectRanges(week, range)),
    ),
    warningSigns: getWarningSigns(filterByDateRange(history.screenings, range), painLogs),
    painLogs,
  };
}
