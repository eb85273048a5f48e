export const TIME_UNITS = ['weeks', 'months', 'years'] as const;
export type TimeUnit = (typeof TIME_UNITS)[number];

export const MAX_YEARS_SINCE_SURGERY = 50;
export const WEEKS_PER_YEAR = 52;
const UNITS_PER_YEAR: Record<TimeUnit, number> = { weeks: WEEKS_PER_YEAR, months: 12, years: 1 };

export type TimeSinceSurgeryError = 'empty' | 'negative' | 'notWholeNumber' | 'tooLarge';

export type ParsedTimeSinceSurgery =
  { isValid: true; weekCount: number } | { isValid: false; error: TimeSinceSurgeryError };

export function parseTimeSinceSurgery(input: string, unit: TimeUnit): ParsedTimeSinceSurgery {
  const text = input.trim();
  if (text === '') return { isValid: false, error: 'empty' };
  if (text.startsWith('-')) return { isValid: false, error: 'negative' };
  if (!/^\d+$/.test(text)) return { isValid: false, error: 'notWholeNumber' };

  const count = Number(text);
  if (count > MAX_YEARS_SINCE_SURGERY * UNITS_PER_YEAR[unit]) {
    return { isValid: false, error: 'tooLarge' };
  }
  return { isValid: true, weekCount: Math.floor((count * WEEKS_PER_YEAR) / UNITS_PER_YEAR[unit]) };
}
