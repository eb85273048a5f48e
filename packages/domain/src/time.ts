import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from './records';

export {
  daysInWeek as DAYS_PER_WEEK,
  millisecondsInDay as DAY_MS,
  millisecondsInHour as HOUR_MS,
  millisecondsInMinute as MINUTE_MS,
  millisecondsInSecond as SECOND_MS,
} from 'date-fns/constants';

export function toLocalDate(timestamp: number): LocalDate {
  return formatISO(timestamp, { representation: 'date' });
}

/** Returns the timestamp at which `localDate` starts in the device's time zone. */
export function getStartOfDate(localDate: LocalDate): number {
  return parseISO(localDate).getTime();
}

export function addCalendarDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(localDate), dayCount).getTime());
}

/** Returns `to` minus `from`. `Date.parse` reads both as UTC, where every day has 24 hours. */
export function countCalendarDays(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns the `dayCount` calendar days that end today. */
export function getRecentDateRange(dayCount: number, now: number): DateRange {
  const today = toLocalDate(now);
  return { startDate: addCalendarDays(today, 1 - dayCount), endDate: today };
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countCalendarDays(startDate, endDate) + 1;
}

export function filterByDateRange<T extends { localDate: LocalDate }>(
  records: T[],
  { startDate, endDate }: DateRange,
): T[] {
  return records.filter(({ localDate }) => localDate >= startDate && localDate <= endDate);
}

/** Sets one end of `range`. If that would reverse the range, the other end moves with it. */
export function setRangeDate(range: DateRange, key: keyof DateRange, date: LocalDate): DateRange {
  const nextRange = { ...range, [key]: date };
  return nextRange.startDate <= nextRange.endDate ? nextRange : { startDate: date, endDate: date };
}
