import { buildHistory, buildPainLog, buildScreening, NOW } from '../../test/builders';
import type { PracticeHistory } from '../records';
import { DAY_MS } from '../time';
import { getLesson } from './catalog';
import { getLessonContent } from './lessonContent';

const STRENGTHEN = buildHistory();
const RELEASE_FIRST = buildHistory({ screenings: [buildScreening({ goal: 'painTension' })] });
const EASING_OFF = buildHistory({ painLogs: [buildPainLog({ pain: 6 })] });
const STOP_CARD = buildHistory({
  screenings: [buildScreening({ screenedAt: NOW, hasBleedingOrFever: true })],
});

function getPracticeKinds(lessonId: string, history: PracticeHistory, now = NOW): string[] {
  const { blocks } = getLessonContent(getLesson(lessonId), history, now);
  return blocks.filter((block) => block.type === 'practice').map(({ template }) => template.kind);
}

describe('cautionReason', () => {
  it.each([
    { history: STRENGTHEN, expectedReason: null },
    { history: RELEASE_FIRST, expectedReason: 'releaseFirst' },
    { history: EASING_OFF, expectedReason: 'easingOff' },
  ])('of a squeeze lesson is $expectedReason', ({ history, expectedReason }) => {
    expect(getLessonContent(getLesson('the-knack'), history, NOW).cautionReason).toBe(
      expectedReason,
    );
  });

  it('is null for a lesson that teaches no squeezes', () => {
    expect(getLessonContent(getLesson('breathing'), EASING_OFF, NOW).cautionReason).toBeNull();
  });
});

describe('practice', () => {
  it('is withheld from a squeeze lesson on releaseFirst', () => {
    expect(getPracticeKinds('the-knack', RELEASE_FIRST)).toEqual([]);
  });

  it('is withheld from a squeeze lesson while easing off', () => {
    expect(getPracticeKinds('the-knack', EASING_OFF)).toEqual([]);
  });

  it('returns to a squeeze lesson when easing off ends', () => {
    expect(getPracticeKinds('the-knack', EASING_OFF, NOW + 7 * DAY_MS)).toEqual(['strengthen']);
  });

  it('includes squeezes in the urge lesson by default', () => {
    expect(getPracticeKinds('calming-an-urge', STRENGTHEN)).toEqual(['mixed']);
  });

  it('is release only in the urge lesson on releaseFirst', () => {
    expect(getPracticeKinds('calming-an-urge', RELEASE_FIRST)).toEqual(['release']);
  });

  it('is withheld from a release lesson on the day of a stop card', () => {
    expect(getPracticeKinds('breathing', STOP_CARD)).toEqual([]);
  });

  it('returns to a release lesson on the day after a stop card', () => {
    expect(getPracticeKinds('breathing', STOP_CARD, NOW + DAY_MS)).toEqual(['release']);
  });
});

describe('hasClearanceNote', () => {
  it.each([
    { lessonId: 'the-knack', weeksSinceSurgery: 5, expected: true },
    { lessonId: 'the-knack', weeksSinceSurgery: 6, expected: false },
    { lessonId: 'getting-help', weeksSinceSurgery: 5, expected: false },
  ])(
    'is $expected for $lessonId at $weeksSinceSurgery weeks',
    ({ lessonId, weeksSinceSurgery, expected }) => {
      const history = buildHistory({ screenings: [buildScreening({ weeksSinceSurgery })] });

      expect(getLessonContent(getLesson(lessonId), history, NOW).hasClearanceNote).toBe(expected);
    },
  );
});
