import type { LocalDate } from '@plinth/domain';

export interface DateFormatter {
  /** "11 Jan" */
  formatShortDate: (localDate: LocalDate) => string;
  /** "Mon 11 Jan" */
  formatWeekdayDate: (localDate: LocalDate) => string;
  /** "11 Jan 2027" */
  formatFullDate: (localDate: LocalDate) => string;
  /** "11 Jan – 17 Jan" */
  formatDateRange: (startDate: LocalDate, endDate: LocalDate) => string;
  /** "8:05" or "8:05 AM" */
  formatTime: (timestamp: number) => string;
  uses24HourClock: boolean;
}

export function createDateFormatter(locale: string, uses24HourClock: boolean): DateFormatter {
  function createDateFormat(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', ...options });
    return (localDate: LocalDate) => format.format(Date.parse(localDate));
  }

  // `Date.parse` reads a LocalDate as UTC, so formatting in UTC keeps its day in any time zone.
  const formatShortDate = createDateFormat({ timeZone: 'UTC' });
  return {
    formatShortDate,
    formatWeekdayDate: createDateFormat({ timeZone: 'UTC', weekday: 'short' }),
    formatFullDate: createDateFormat({ timeZone: 'UTC', year: 'numeric' }),
    formatDateRange: (startDate, endDate) =>
      `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`,
    // Not a cached DateTimeFormat, which would keep the previous time zone after travel.
    formatTime: (timestamp) =>
      new Date(timestamp).toLocaleTimeString(locale, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
    uses24HourClock,
  };
}
