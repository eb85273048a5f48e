import fc from 'fast-check';

import { historyArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  buildHistory,
  buildPainLog,
  buildScreening,
  buildSession,
  buildSessions,
  getTimeDaysAgo,
  NOW,
} from '../../test/builders';
import type { PracticeHistory } from '../records';
import { getRecentDateRange } from '../time';
import { buildReport } from './report';

const RANGE = { startDate: '2027-01-19', endDate: '2027-02-15' };
const SCREENING = buildScreening({ screenedAt: getTimeDaysAgo(30), weeksSinceSurgery: 2 });

function buildTestReport(overrides: Partial<PracticeHistory> = {}, range = RANGE) {
  return buildReport(
    buildHistory({ screenings: [SCREENING], sessions: buildSessions(10), ...overrides }),
    range,
    NOW,
  );
}

it('divides all credit by all planned sessions', () => {
  expect(buildTestReport()?.total.adherence).toBe(10 / 56);
});

it('clips the first and last weeks to the range', () => {
  expect(buildTestReport()?.weeks.map((week) => week.plannedCount)).toEqual([8, 14, 14, 14, 6]);
});

it('plans no sessions before the first record', () => {
  const screenings = [buildScreening({ screenedAt: getTimeDaysAgo(2) })];

  expect(buildTestReport({ screenings })?.total.plannedCount).toBe(6);
});

it('plans no sessions after today', () => {
  expect(buildTestReport({}, { ...RANGE, endDate: '2027-03-31' })?.total.plannedCount).toBe(56);
});

it('includes both ends of the range and nothing outside it', () => {
  const dates = ['2027-01-18', '2027-01-19', '2027-02-14', '2027-02-15'];
  const sessions = dates.map((localDate) => buildSession({ localDate }));

  expect(
    buildTestReport({ sessions }, { ...RANGE, endDate: '2027-02-14' })?.total.completedCount,
  ).toBe(2);
});

it('is null when the range has no sessions', () => {
  expect(buildTestReport({}, { ...RANGE, endDate: '2027-02-14' })).toBeNull();
});

it('describes the user as of the last day of the range', () => {
  const report = buildTestReport(
    {
      screenings: [SCREENING, buildScreening({ goal: 'painTension', screenedAt: NOW })],
      sessions: [buildSession({ startedAt: getTimeDaysAgo(20) })],
    },
    { ...RANGE, endDate: '2027-01-31' },
  );

  expect(report).toMatchObject({ goal: 'exertionLeak', track: 'strengthen', weeksSinceSurgery: 4 });
});

it('dates each kind of warning sign', () => {
  const report = buildTestReport({
    screenings: [SCREENING, buildScreening({ hasBleedingOrFever: true, screenedAt: NOW })],
    painLogs: [
      buildPainLog({ pain: 5, localDate: '2027-02-01' }),
      buildPainLog({ pain: 6, localDate: '2027-02-02' }),
      buildPainLog({ flags: ['burning', 'bleeding'], localDate: '2027-02-03' }),
    ],
  });

  expect(report?.warningSigns).toEqual([
    { kind: 'bleeding', dates: ['2027-02-03'] },
    { kind: 'bleedingOrFever', dates: ['2027-02-15'] },
    { kind: 'strongPain', dates: ['2027-02-02'] },
    { kind: 'burning', dates: ['2027-02-03'] },
  ]);
});

it.each(['plannedCount', 'completedCount', 'partialCount', 'practisedSeconds'] as const)(
  'has weeks whose %s add up to the total',
  (field) => {
    fc.assert(
      fc.property(historyArbitrary, fc.integer({ min: 1, max: 30 }), (history, dayCount) => {
        const report = buildReport(history, getRecentDateRange(dayCount, NOW), NOW);
        fc.pre(report !== null);

        expect(report.weeks.reduce((sum, week) => sum + week[field], 0)).toBe(report.total[field]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  },
);
