import { createDateFormatter } from './dates';

const EVENING = new Date(2027, 1, 15, 19, 5).getTime();

it.each([
  ['en-GB', '15 Feb 2027'],
  ['en-US', 'Feb 15, 2027'],
  ['de-DE', '15. Feb. 2027'],
])('formats a date for %s', (locale, expectedText) => {
  expect(createDateFormatter(locale, true).formatFullDate('2027-02-15')).toBe(expectedText);
});

it.each([
  [true, /^19:05$/],
  [false, /^7:05\sPM$/],
])('formats a time with uses24HourClock %s', (uses24HourClock, expectedText) => {
  expect(createDateFormatter('en-US', uses24HourClock).formatTime(EVENING)).toMatch(expectedText);
});
