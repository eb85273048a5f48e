import {
  buildHistory,
  buildPainLog,
  buildScreening,
  buildSession,
  buildSessions,
  getTimeDaysAgo,
  NOW,
} from '../../test/builders';
import type { SessionKind } from '../records';
import { getTemplate } from './catalog';
import { getStartDecision } from './startGate';

const SQUEEZE_TEMPLATE = getTemplate('gentle-squeezes');
const EASE_OFF_LOGS = [buildPainLog({ pain: 6 })];

describe('on the strengthen track', () => {
  it('allows a squeeze session', () => {
    expect(getStartDecision(buildHistory(), SQUEEZE_TEMPLATE, NOW).outcome).toBe('allowed');
  });

  it('asks for confirmation of a squeeze session while easing off', () => {
    const history = buildHistory({ painLogs: EASE_OFF_LOGS });

    expect(getStartDecision(history, SQUEEZE_TEMPLATE, NOW).outcome).toBe('needsConfirmation');
  });

  it('allows a release session while easing off', () => {
    const history = buildHistory({ painLogs: EASE_OFF_LOGS });

    expect(getStartDecision(history, getTemplate('slow-breaths'), NOW).outcome).toBe('allowed');
  });
});

describe('a squeeze session on releaseFirst', () => {
  const history = buildHistory({
    screenings: [buildScreening({ goal: 'painTension' })],
    sessions: buildSessions(2, { kind: 'release' }),
  });

  it.each<[string, SessionKind[]]>([
    ['blocked', ['release']],
    ['blocked', ['release', 'strengthen', 'release']],
    ['blocked', ['release', 'release', 'mixed']],
    ['allowed', ['strengthen', 'release', 'release']],
  ])('is %s after sessions of kinds %j', (expectedOutcome, kinds) => {
    const sessions = kinds.map((kind) => buildSession({ kind }));

    expect(getStartDecision({ ...history, sessions }, SQUEEZE_TEMPLATE, NOW).outcome).toBe(
      expectedOutcome,
    );
  });

  it('is blocked while easing off', () => {
    const decision = getStartDecision(
      { ...history, painLogs: EASE_OFF_LOGS },
      SQUEEZE_TEMPLATE,
      NOW,
    );

    expect(decision).toEqual({ outcome: 'blocked', reason: 'easingOff' });
  });

  it.each([
    ['blocked', 'just under', getTimeDaysAgo(14) + 1],
    ['allowed', 'exactly', getTimeDaysAgo(14)],
  ])(
    'is %s %s 14 days after a retake gave releaseFirst',
    (expectedOutcome, _description, screenedAt) => {
      const screenings = [
        buildScreening({ screenedAt: getTimeDaysAgo(40) }),
        buildScreening({ goal: 'painTension', screenedAt }),
      ];

      expect(getStartDecision({ ...history, screenings }, SQUEEZE_TEMPLATE, NOW).outcome).toBe(
        expectedOutcome,
      );
    },
  );
});
