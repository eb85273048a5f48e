import fc from 'fast-check';

import { historyArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  buildHistory,
  buildPainLog,
  buildScreening,
  getTimeDaysAgo,
  NOW,
} from '../../test/builders';
import { canSuggestSqueezes } from '../program';
import { GOALS, type PainLog, type ScreeningAnswers } from '../records';
import { getLesson, LESSONS } from './catalog';
import { getLessonNumber, getNextLesson, getReadingList, type ReadingList } from './readingList';

const LESSON_IDS = LESSONS.map(({ id }) => id);

function getSuggestedIds(...painLogs: PainLog[]): string[] {
  return getReadingList(buildHistory({ painLogs }), NOW).suggested.map(({ id }) => id);
}

describe('the first lesson after a screening', () => {
  function getFirstLessonId(answers: Partial<ScreeningAnswers>) {
    const history = buildHistory({ screenings: [buildScreening(answers)] });
    return getReadingList(history, NOW).suggested[0]?.id;
  }

  it.each([
    [{ goal: 'postSurgery' }, 'after-surgery'],
    [{ goal: 'exertionLeak' }, 'finding-the-muscle'],
    [{ goal: 'urgency' }, 'calming-an-urge'],
    [{ goal: 'painTension' }, 'letting-go'],
    [{ goal: 'exertionLeak', hasDifficultyRelaxing: true }, 'letting-go'],
    [{ goal: 'postSurgery', hasDifficultyRelaxing: true }, 'after-surgery'],
    [{ goal: 'urgency', weeksSinceSurgery: 5 }, 'after-surgery'],
    [{ goal: 'urgency', weeksSinceSurgery: 6 }, 'calming-an-urge'],
  ] as const)('for %j is %s', (answers, expectedId) => {
    expect(getFirstLessonId(answers)).toBe(expectedId);
  });

  it.each(GOALS)('is getting-help after bleeding or fever for goal %s', (goal) => {
    expect(getFirstLessonId({ goal, hasBleedingOrFever: true })).toBe('getting-help');
  });
});

describe('getReadingList', () => {
  it('starts with flare-ups and release work while easing off', () => {
    const lessonIds = getSuggestedIds(buildPainLog({ pain: 6 }));

    expect(lessonIds.slice(0, 3)).toEqual(['flare-ups', 'letting-go', 'breathing']);
  });

  it('puts getting help ahead of flare-ups after logged bleeding', () => {
    const lessonIds = getSuggestedIds(buildPainLog({ flags: ['bleeding'] }));

    expect(lessonIds.slice(0, 2)).toEqual(['getting-help', 'flare-ups']);
  });

  it('restores the order of the goal once a pain log is 7 days old', () => {
    const painLog = buildPainLog({ loggedAt: getTimeDaysAgo(7), pain: 8, flags: ['bleeding'] });

    expect(getSuggestedIds(painLog)).toEqual(getSuggestedIds());
  });

  it('follows the latest screening', () => {
    const screenings = [
      buildScreening({ goal: 'painTension' }),
      buildScreening({ goal: 'urgency' }),
    ];

    const { suggested } = getReadingList(buildHistory({ screenings }), NOW);

    expect(suggested[0]?.id).toBe('calming-an-urge');
  });
});

describe('a list of three suggested lessons and one deferred lesson', () => {
  const readingList: ReadingList = {
    suggested: ['letting-go', 'breathing', 'flare-ups'].map(getLesson),
    deferred: [getLesson('the-knack')],
  };

  it('numbers the deferred lesson last', () => {
    expect(getLessonNumber(readingList, getLesson('the-knack'))).toBe(4);
  });

  it('offers the first unread lesson', () => {
    expect(getNextLesson(readingList, ['letting-go'])?.id).toBe('breathing');
  });

  it('offers the lesson after the current one ahead of an earlier one', () => {
    expect(getNextLesson(readingList, [], 'breathing')?.id).toBe('flare-ups');
  });

  it('wraps around after the last suggested lesson', () => {
    expect(getNextLesson(readingList, [], 'flare-ups')?.id).toBe('letting-go');
  });

  it('leads from the deferred lesson to the first suggested one', () => {
    expect(getNextLesson(readingList, [], 'the-knack')?.id).toBe('letting-go');
  });

  it('offers nothing when only the current and the deferred lesson are unread', () => {
    expect(getNextLesson(readingList, ['letting-go', 'breathing'], 'flare-ups')).toBeNull();
  });
});

describe('for any history', () => {
  it('lists every lesson once', () => {
    const property = fc.property(historyArbitrary, (history) => {
      const { suggested, deferred } = getReadingList(history, NOW);

      const lessonIds = [...suggested, ...deferred].map(({ id }) => id);

      expect(lessonIds.sort()).toEqual([...LESSON_IDS].sort());
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never offers a squeeze lesson next while squeezes may not be suggested', () => {
    const property = fc.property(
      historyArbitrary.filter((history) => !canSuggestSqueezes(history, NOW)),
      fc.subarray(LESSON_IDS),
      fc.constantFrom(undefined, ...LESSON_IDS),
      (history, readLessonIds, currentLessonId) => {
        const lesson = getNextLesson(getReadingList(history, NOW), readLessonIds, currentLessonId);

        expect(lesson?.kind).not.toBe('squeeze');
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
