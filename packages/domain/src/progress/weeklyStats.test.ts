import fc from 'fast-check';

import { historyArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  buildHistory,
  buildScreening,
  buildSession,
  buildSessions,
  getTimeDaysAgo,
  NOW,
} from '../../test/builders';
import { getCurrentWeeklyStats, getWeeklyStats } from './weeklyStats';

it.each([
  [6, ['2027-02-09']],
  [7, ['2027-02-08', '2027-02-15']],
  [15, ['2027-01-31', '2027-02-07', '2027-02-14']],
])('%i days after the screening has the periods %j', (dayCount, expectedStartDates) => {
  const history = buildHistory({
    screenings: [buildScreening({ screenedAt: getTimeDaysAgo(dayCount) })],
  });

  expect(getWeeklyStats(history, NOW).map((week) => week.startDate)).toEqual(expectedStartDates);
});

it('has no periods without a record', () => {
  expect(getWeeklyStats(buildHistory({ screenings: [] }), NOW)).toEqual([]);
});

it('starts at a session that is dated before the screening', () => {
  const history = buildHistory({ sessions: [buildSession({ localDate: '2027-02-12' })] });

  expect(getWeeklyStats(history, NOW)[0]?.startDate).toBe('2027-02-12');
});

it('counts a partial session as half in adherence', () => {
  const sessions = [...buildSessions(3), buildSession({ status: 'partial' })];

  expect(getWeeklyStats(buildHistory({ sessions }), NOW)[0]?.adherence).toBe(0.25);
});

it('caps adherence at 1', () => {
  expect(getWeeklyStats(buildHistory({ sessions: buildSessions(15) }), NOW)[0]?.adherence).toBe(1);
});

it('counts distinct days in regularity', () => {
  const sessions = [buildSession({ startedAt: getTimeDaysAgo(1) }), ...buildSessions(3)];

  expect(getWeeklyStats(buildHistory({ sessions }), NOW)[0]?.regularity).toBe(2 / 7);
});

it('computes the current period as the last of all periods', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      expect(getCurrentWeeklyStats(history, NOW)).toEqual(getWeeklyStats(history, NOW).at(-1));
    }),
    PROPERTY_OPTIONS,
  );
});
