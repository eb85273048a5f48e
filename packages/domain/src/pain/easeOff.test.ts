import {
  buildHistory,
  buildPainLog,
  buildScreening,
  getTimeDaysAgo,
  NOW,
} from '../../test/builders';
import type { PainLog } from '../records';
import { DAY_MS, getStartOfDate } from '../time';
import { getEaseOffStatus, getRecentCareReason } from './easeOff';

function buildHistoryWithLogs(...painLogs: Partial<PainLog>[]) {
  return buildHistory({ painLogs: painLogs.map(buildPainLog) });
}

describe('getEaseOffStatus', () => {
  it('ends 168 hours after the latest trigger', () => {
    const history = buildHistoryWithLogs(
      { pain: 9, loggedAt: getTimeDaysAgo(5) },
      { pain: 6, loggedAt: getTimeDaysAgo(2) },
    );

    expect(getEaseOffStatus(history, NOW)?.endsAt).toBe(NOW + 5 * DAY_MS);
  });

  it('ends at midnight after a single flag', () => {
    const history = buildHistoryWithLogs({ flags: ['burning'] });

    expect(getEaseOffStatus(history, NOW)?.endsAt).toBe(getStartOfDate('2027-02-16'));
  });

  it('ends when only one pain signal is left in the window', () => {
    const history = buildHistoryWithLogs(
      { pain: 4, loggedAt: getTimeDaysAgo(6) },
      { pain: 4, loggedAt: getTimeDaysAgo(4) },
      { pain: 4, loggedAt: getTimeDaysAgo(1) },
    );

    expect(getEaseOffStatus(history, NOW)?.endsAt).toBe(NOW + 3 * DAY_MS);
  });

  it('ends with a lower-priority condition that lasts longer', () => {
    const history = buildHistoryWithLogs(
      { pain: 8, loggedAt: getTimeDaysAgo(6) },
      { pain: 4, loggedAt: getTimeDaysAgo(2) },
      { pain: 4, loggedAt: getTimeDaysAgo(1) },
    );

    expect(getEaseOffStatus(history, NOW)?.endsAt).toBe(NOW + 5 * DAY_MS);
  });

  it('reports recurring pain alongside a trigger', () => {
    const history = buildHistoryWithLogs({ pain: 8 }, { pain: 4 });

    expect(getEaseOffStatus(history, NOW)).toMatchObject({
      reason: 'easeOff',
      hasRecurringPain: true,
    });
  });
});

describe('getRecentCareReason', () => {
  it.each<[Partial<PainLog>, string | null]>([
    [{ pain: 6 }, null],
    [{ pain: 7 }, 'severePain'],
    [{ flags: ['pain', 'burning'] }, null],
    [{ flags: ['bleeding'] }, 'bleeding'],
    [{ pain: 10, loggedAt: getTimeDaysAgo(7) }, null],
  ])('maps the pain log %j to %s', (painLog, expectedReason) => {
    expect(getRecentCareReason(buildHistoryWithLogs(painLog), NOW)).toBe(expectedReason);
  });

  it.each([
    [{ painScore: 6 }, null],
    [{ painScore: 7 }, 'severePain'],
    [{ hasBleedingOrFever: true }, 'bleedingOrFever'],
    [{ hasBleedingOrFever: true, screenedAt: getTimeDaysAgo(7) }, null],
  ])('maps the screening %j to %s', (overrides, expectedReason) => {
    const history = buildHistory({ screenings: [buildScreening(overrides)] });

    expect(getRecentCareReason(history, NOW)).toBe(expectedReason);
  });
});
