import {
  buildEntitlement,
  buildHistory,
  buildSessions,
  getTimeDaysAgo,
  NOW,
} from '../../test/builders';
import { FREE_ENTITLEMENT } from '../subscription';
import { getPracticeWeekIndex, getProgramProgress } from './programProgress';
import { getProgramWeeks } from './programWeeks';

describe('getProgramProgress', () => {
  it.each([
    { completed: 0, partial: 0, days: 30, expectedWeek: 1 },
    { completed: 7, partial: 1, days: 3, expectedWeek: 1 },
    { completed: 8, partial: 0, days: 3, expectedWeek: 2 },
    { completed: 7, partial: 2, days: 3, expectedWeek: 2 },
    { completed: 4, partial: 0, days: 6, expectedWeek: 1 },
    { completed: 4, partial: 0, days: 7, expectedWeek: 2 },
    { completed: 3, partial: 1, days: 7, expectedWeek: 1 },
    { completed: 100, partial: 0, days: 50, expectedWeek: 2 },
  ])(
    'gives week $expectedWeek for $completed completed and $partial partial after $days days',
    (testCase) => {
      const startedAt = getTimeDaysAgo(testCase.days);
      const sessions = [
        ...buildSessions(testCase.completed, { startedAt }),
        ...buildSessions(testCase.partial, { startedAt, status: 'partial' }),
      ];

      expect(getProgramProgress(buildHistory({ sessions }), NOW).eligibleWeekIndex).toBe(
        testCase.expectedWeek,
      );
    },
  );

  it('keeps a practised week open after earlier sessions are deleted', () => {
    const history = buildHistory({ sessions: buildSessions(1, { weekIndex: 4 }) });

    expect(getProgramProgress(history, NOW).eligibleWeekIndex).toBe(4);
  });

  it('stays in week 8 once it is completed', () => {
    const history = buildHistory({ sessions: buildSessions(8, { weekIndex: 8 }) });

    expect(getProgramProgress(history, NOW)).toMatchObject({
      eligibleWeekIndex: 8,
      eligibleWeek: { isCompleted: true },
    });
  });
});

describe('getPracticeWeekIndex', () => {
  it('is week 1 without premium', () => {
    expect(getPracticeWeekIndex(5, FREE_ENTITLEMENT, NOW)).toBe(1);
  });

  it('is the earned week with premium', () => {
    expect(getPracticeWeekIndex(5, buildEntitlement(), NOW)).toBe(5);
  });
});

describe('getProgramWeeks in week 3', () => {
  const progress = getProgramProgress(
    buildHistory({ sessions: buildSessions(1, { weekIndex: 3 }) }),
    NOW,
  );

  it.each([
    ['with', buildEntitlement(), ['completed', 'completed', 'active', 'locked']],
    ['without', FREE_ENTITLEMENT, ['completed', 'locked', 'locked', 'locked']],
  ])(
    'derives the states of weeks 1 to 4 %s premium',
    (_description, entitlement, expectedStates) => {
      const weeks = getProgramWeeks('strengthen', progress, entitlement, NOW);

      expect(weeks.slice(0, 4).map((week) => week.state)).toEqual(expectedStates);
    },
  );
});
