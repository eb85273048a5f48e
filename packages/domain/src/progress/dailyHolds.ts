import type { LocalDate, Session } from '../records';
import { type DateRange, filterByDateRange } from '../time';

export interface DailyHold {
  localDate: LocalDate;
  seconds: number;
}

/** Returns the longest completed hold of each day in `range` that has one, oldest first. */
export function getDailyHolds(sessions: Session[], range: DateRange): DailyHold[] {
  const secondsByDate = new Map<LocalDate, number>();
  for (const { localDate, longestHoldSec } of filterByDateRange(sessions, range)) {
    if (longestHoldSec > (secondsByDate.get(localDate) ?? 0)) {
      secondsByDate.set(localDate, longestHoldSec);
    }
  }
  return Array.from(secondsByDate, ([localDate, seconds]) => ({ localDate, seconds })).sort(
    (first, second) => (first.localDate < second.localDate ? -1 : 1),
  );
}
