import { NOW } from '../test/builders';
import {
  addCalendarDays,
  countCalendarDays,
  getRecentDateRange,
  setRangeDate,
  toLocalDate,
} from './time';

it('uses the local date late in the evening, when the UTC date has moved on', () => {
  expect(toLocalDate(new Date(2027, 1, 15, 23, 59).getTime())).toBe('2027-02-15');
});

describe.each([
  { change: 'starts', from: '2027-03-10', to: '2027-03-17' },
  { change: 'ends', from: '2027-11-03', to: '2027-11-10' },
])('in the week that daylight saving time $change', ({ from, to }) => {
  it('counts 7 calendar days', () => {
    expect(countCalendarDays(from, to)).toBe(7);
  });

  it('adds 7 calendar days', () => {
    expect(addCalendarDays(from, 7)).toBe(to);
  });
});

it('includes today in a recent date range', () => {
  expect(getRecentDateRange(28, NOW)).toEqual({ startDate: '2027-01-19', endDate: '2027-02-15' });
});

describe('setRangeDate', () => {
  const range = { startDate: '2027-02-05', endDate: '2027-02-10' };

  it.each([
    ['startDate', '2027-02-07', '2027-02-07', '2027-02-10'],
    ['startDate', '2027-02-12', '2027-02-12', '2027-02-12'],
    ['endDate', '2027-02-01', '2027-02-01', '2027-02-01'],
  ] as const)('with %s %s gives %s to %s', (key, date, startDate, endDate) => {
    expect(setRangeDate(range, key, date)).toEqual({ startDate, endDate });
  });
});
