import fc from 'fast-check';

import { historyArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  buildCheck,
  buildHistory,
  buildPainLog,
  buildScreening,
  buildSession,
  getTimeDaysAgo,
  NOW,
} from '../../test/builders';
import { upsertPainLog, upsertSession } from '../history';
import type { PainLog, PracticeHistory, Session } from '../records';
import { HOUR_MS, MINUTE_MS } from '../time';
import { getHoldTarget, getHoldTargetSeconds } from './holdTarget';

const EMPTY_HISTORY = buildHistory({
  screenings: [buildScreening({ screenedAt: getTimeDaysAgo(60) })],
});

interface PracticeOptions {
  lastStartedAt?: number;
  session?: Partial<Session>;
  check?: Partial<PainLog>;
}

/** Adds `sessionCount` squeeze sessions 10 minutes apart, each with an answered check. */
function addPractice(
  history: PracticeHistory,
  sessionCount: number,
  options: PracticeOptions = {},
) {
  const { lastStartedAt = NOW - HOUR_MS } = options;
  let result = history;
  for (let index = 0; index < sessionCount; index += 1) {
    const session = buildSession({
      startedAt: lastStartedAt - index * 10 * MINUTE_MS,
      ...options.session,
    });
    result = upsertPainLog(upsertSession(result, session), buildCheck(session, options.check));
  }
  return result;
}

it.each([
  [0, 3],
  [2, 3],
  [3, 4],
  [5, 4],
  [6, 5],
  [20, 9],
  [21, 10],
  [24, 10],
])('after %i pain-free sessions is %i s', (sessionCount, expectedSeconds) => {
  expect(getHoldTargetSeconds(addPractice(EMPTY_HISTORY, sessionCount), NOW)).toBe(expectedSeconds);
});

it.each<[PracticeOptions, number]>([
  [{ check: { pain: 3 } }, 4],
  [{ check: { pain: 4 } }, 3],
  [{ check: { flags: ['burning'] } }, 3],
  [{ check: { sessionId: null } }, 3],
  [{ session: { kind: 'mixed' } }, 4],
  [{ session: { kind: 'release' } }, 3],
  [{ session: { status: 'partial' } }, 3],
])('after 3 sessions with %j is %i s', (options, expectedSeconds) => {
  expect(getHoldTargetSeconds(addPractice(EMPTY_HISTORY, 3, options), NOW)).toBe(expectedSeconds);
});

it('does not count sessions whose check was skipped', () => {
  const history = { ...addPractice(EMPTY_HISTORY, 3), painLogs: [] };

  expect(getHoldTargetSeconds(history, NOW)).toBe(3);
});

it('restarts the count at a standalone pain signal', () => {
  const earlierHistory = addPractice(EMPTY_HISTORY, 2, { lastStartedAt: getTimeDaysAgo(2) });
  const signal = buildPainLog({ pain: 4, loggedAt: getTimeDaysAgo(1) });

  const history = addPractice(upsertPainLog(earlierHistory, signal), 2);

  expect(getHoldTargetSeconds(history, NOW)).toBe(3);
});

it('does not count sessions from an ease-off that has since ended', () => {
  const trigger = buildPainLog({ pain: 6, loggedAt: getTimeDaysAgo(8) });

  const history = addPractice(upsertPainLog(EMPTY_HISTORY, trigger), 3, {
    lastStartedAt: getTimeDaysAgo(2),
  });

  expect(getHoldTargetSeconds(history, NOW)).toBe(3);
});

it('counts sessions after an ease-off has ended', () => {
  const trigger = buildPainLog({ pain: 6, loggedAt: getTimeDaysAgo(8) });

  const history = addPractice(upsertPainLog(EMPTY_HISTORY, trigger), 3);

  expect(getHoldTargetSeconds(history, NOW)).toBe(4);
});

it('keeps an earlier increase during an ease-off', () => {
  const history = upsertPainLog(addPractice(EMPTY_HISTORY, 3), buildPainLog({ pain: 8 }));

  expect(getHoldTargetSeconds(history, NOW)).toBe(4);
});

it('does not increase on releaseFirst', () => {
  const history = buildHistory({ screenings: [buildScreening({ goal: 'painTension' })] });

  expect(getHoldTargetSeconds(addPractice(history, 3), NOW)).toBe(3);
});

it.each([
  ['painTension', { seconds: 3, change: 'resetByScreening' }],
  ['urgency', { seconds: 4, change: null }],
] as const)('after a retake with goal %s is %j', (goal, expectedTarget) => {
  const screenings = [...EMPTY_HISTORY.screenings, buildScreening({ goal, screenedAt: NOW })];

  expect(getHoldTarget({ ...addPractice(EMPTY_HISTORY, 4), screenings }, NOW)).toEqual(
    expectedTarget,
  );
});

it.each([
  ['just under', 336 * HOUR_MS - 1, { seconds: 4, change: 'increased' }],
  ['exactly', 336 * HOUR_MS, { seconds: 3, change: 'resetByInactivity' }],
])(
  '%s 336 hours after the last squeeze session began',
  (_description, elapsedMs, expectedTarget) => {
    const history = addPractice(EMPTY_HISTORY, 3, { lastStartedAt: NOW - elapsedMs });

    expect(getHoldTarget(history, NOW)).toEqual(expectedTarget);
  },
);

it('restarts target and count after a 14-day gap inside the history', () => {
  const earlierHistory = addPractice(EMPTY_HISTORY, 8, { lastStartedAt: getTimeDaysAgo(15) });

  expect(getHoldTargetSeconds(addPractice(earlierHistory, 2), NOW)).toBe(3);
});

it('never increases through sessions that follow an ease-off trigger', () => {
  const triggeredAt = getTimeDaysAgo(-2);
  const lastStartedAt = getTimeDaysAgo(-3);

  fc.assert(
    fc.property(historyArbitrary, (earlierHistory) => {
      const history = upsertPainLog(
        earlierHistory,
        buildPainLog({ pain: 6, loggedAt: triggeredAt }),
      );

      const seconds = getHoldTargetSeconds(
        addPractice(history, 6, { lastStartedAt }),
        lastStartedAt,
      );

      expect(seconds).toBeLessThanOrEqual(getHoldTargetSeconds(history, triggeredAt));
    }),
    PROPERTY_OPTIONS,
  );
});
