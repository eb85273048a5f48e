import fc from 'fast-check';

import { historyArbitrary, PROPERTY_OPTIONS, weekIndexArbitrary } from '../../test/arbitraries';
import {
  buildHistory,
  buildPainLog,
  buildScreening,
  buildSession,
  buildSessions,
  getTimeDaysAgo,
  NOW,
} from '../../test/builders';
import type { PainLog, PracticeHistory } from '../records';
import { getRecommendation, type RecommendationReason } from './recommendation';
import { expandPhases } from './template';

const YESTERDAY = getTimeDaysAgo(1);
const WINDOW_START = getTimeDaysAgo(7);

describe('the reason', () => {
  it.each<[RecommendationReason, string, Partial<PainLog>[]]>([
    ['planned', 'pain 5', [{ pain: 5 }]],
    ['easeOff', 'pain 6', [{ pain: 6 }]],
    ['easeOff', 'bleeding with no pain', [{ flags: ['bleeding'], loggedAt: YESTERDAY }]],
    ['easeOff', 'pain 6 just under 168 hours ago', [{ pain: 6, loggedAt: WINDOW_START + 1 }]],
    ['planned', 'pain 6 exactly 168 hours ago', [{ pain: 6, loggedAt: WINDOW_START }]],
    ['easeOff', 'pain 6 dated in the future', [{ pain: 6, loggedAt: getTimeDaysAgo(-30) }]],
    ['recentPain', 'a flag today', [{ flags: ['burning'] }]],
    ['planned', 'a flag yesterday', [{ flags: ['burning'], loggedAt: YESTERDAY }]],
    ['recentPain', 'pain 4 twice', [{ pain: 4, loggedAt: WINDOW_START + 1 }, { pain: 4 }]],
    [
      'recentPain',
      'an earlier flag and pain 4',
      [{ flags: ['pain'], loggedAt: YESTERDAY }, { pain: 4 }],
    ],
    ['planned', 'pain 4 and pain 3', [{ pain: 4 }, { pain: 3 }]],
    [
      'planned',
      'pain 4 twice, 168 hours apart',
      [{ pain: 4, loggedAt: WINDOW_START }, { pain: 4 }],
    ],
  ])('is %s after %s', (expectedReason, _description, painLogs) => {
    const history = buildHistory({ painLogs: painLogs.map(buildPainLog) });

    expect(getRecommendation(history, 1, NOW).reason).toBe(expectedReason);
  });

  it.each([
    ['bleedingOrFever', 'today', NOW],
    ['easeOff', 'yesterday', YESTERDAY],
    ['easeOff', 'just under 168 hours ago', WINDOW_START + 1],
    ['planned', 'exactly 168 hours ago', WINDOW_START],
  ])(
    'is %s when the screening reported bleeding or fever %s',
    (expectedReason, _description, screenedAt) => {
      const history = buildHistory({
        screenings: [buildScreening({ hasBleedingOrFever: true, screenedAt })],
      });

      expect(getRecommendation(history, 1, NOW).reason).toBe(expectedReason);
    },
  );

  it('is planned once a retake no longer reports bleeding or fever', () => {
    const screenings = [
      buildScreening({ hasBleedingOrFever: true }),
      buildScreening({ screenedAt: NOW }),
    ];

    expect(getRecommendation(buildHistory({ screenings }), 1, NOW).reason).toBe('planned');
  });

  it('stays easeOff when a retake follows a pain log', () => {
    const history = buildHistory({
      screenings: [buildScreening(), buildScreening({ screenedAt: NOW })],
      painLogs: [buildPainLog({ pain: 6, loggedAt: YESTERDAY })],
    });

    expect(getRecommendation(history, 1, NOW).reason).toBe('easeOff');
  });

  it('is releaseFirst on that track', () => {
    const history = buildHistory({ screenings: [buildScreening({ goal: 'painTension' })] });

    expect(getRecommendation(history, 3, NOW).reason).toBe('releaseFirst');
  });
});

describe('the template', () => {
  it.each([
    [0, 'first-holds'],
    [1, 'squeeze-and-soften'],
    [2, 'slow-breaths'],
    [3, 'first-holds'],
  ])('after %i completed sessions is %s', (sessionCount, expectedId) => {
    const history = buildHistory({ sessions: buildSessions(sessionCount) });

    expect(getRecommendation(history, 1, NOW).template?.id).toBe(expectedId);
  });

  it.each([{ status: 'partial' as const }, { weekIndex: 2 }])(
    'ignores a session with %j',
    (overrides) => {
      const history = buildHistory({ sessions: [buildSession(overrides)] });

      expect(getRecommendation(history, 1, NOW).template?.id).toBe('first-holds');
    },
  );

  it('rotates through the release templates while easing off', () => {
    const history = buildHistory({
      screenings: [buildScreening({ goal: 'urgency' })],
      sessions: buildSessions(1),
      painLogs: [buildPainLog({ pain: 6 })],
    });

    expect(getRecommendation(history, 1, NOW).template?.id).toBe('soft-belly');
  });

  it('is null on the day of a stop card', () => {
    const screenings = [buildScreening({ hasBleedingOrFever: true, screenedAt: NOW })];

    expect(getRecommendation(buildHistory({ screenings }), 1, NOW).template).toBeNull();
  });
});

it.each([0, 9, 1.5])('rejects weekIndex %d', (weekIndex) => {
  expect(() => getRecommendation(buildHistory(), weekIndex, NOW)).toThrow(
    `weekIndex must be between 1 and 8, received ${weekIndex}`,
  );
});

/** A restatement of the rules that shares no code with the implementation. */
function mustAvoidSqueezes({ screenings, painLogs }: PracticeHistory): boolean {
  const screening = screenings.at(-1);
  const recentLogs = painLogs.filter((log) => log.loggedAt > WINDOW_START);
  return (
    screening?.track === 'releaseFirst' ||
    (screening?.answers.hasBleedingOrFever === true && screening.screenedAt > WINDOW_START) ||
    recentLogs.some((log) => log.pain >= 6 || log.flags.includes('bleeding')) ||
    recentLogs.some((log) => log.flags.length > 0 && log.localDate === '2027-02-15') ||
    recentLogs.filter((log) => log.pain >= 4 || log.flags.length > 0).length >= 2
  );
}

it('never recommends a squeeze phase while easing off or on releaseFirst', () => {
  fc.assert(
    fc.property(
      historyArbitrary.filter(mustAvoidSqueezes),
      weekIndexArbitrary,
      (history, weekIndex) => {
        const { template, followingTemplate } = getRecommendation(history, weekIndex, NOW);

        const phases = [template, followingTemplate].flatMap((item) =>
          item ? expandPhases(item, 3) : [],
        );

        expect(phases.map((phase) => phase.type)).not.toContain('squeeze');
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('follows the plan for every other history', () => {
  const unrestrictedArbitrary = historyArbitrary.filter((history) => !mustAvoidSqueezes(history));

  fc.assert(
    fc.property(unrestrictedArbitrary, weekIndexArbitrary, (history, weekIndex) => {
      expect(getRecommendation(history, weekIndex, NOW).reason).toBe('planned');
    }),
    PROPERTY_OPTIONS,
  );
});
