import { buildAnswers, buildScreening } from '../../test/builders';
import type { ScreeningAnswers, Track } from '../records';
import { getCurrentTrack, selectTrack } from './track';

describe('selectTrack', () => {
  it.each<[Partial<ScreeningAnswers>, Track]>([
    [{ goal: 'postSurgery' }, 'strengthen'],
    [{ goal: 'exertionLeak' }, 'strengthen'],
    [{ goal: 'urgency' }, 'balanced'],
    [{ goal: 'painTension' }, 'releaseFirst'],
    [{ painScore: 3 }, 'strengthen'],
    [{ painScore: 4 }, 'releaseFirst'],
    [{ goal: 'urgency', painScore: 4 }, 'releaseFirst'],
    [{ hasSittingPain: true }, 'strengthen'],
    [{ hasUrinationPain: true }, 'strengthen'],
    [{ hasEjaculationPain: true }, 'strengthen'],
    [{ hasExercisePain: true }, 'strengthen'],
    [{ hasSittingPain: true, hasUrinationPain: true }, 'releaseFirst'],
    [{ hasEjaculationPain: true, hasExercisePain: true }, 'releaseFirst'],
    [{ hasDifficultyRelaxing: false }, 'strengthen'],
    [{ hasDifficultyRelaxing: true }, 'releaseFirst'],
    [{ hasBleedingOrFever: true }, 'strengthen'],
  ])('maps %j to %s', (overrides, expectedTrack) => {
    expect(selectTrack(buildAnswers(overrides)).track).toBe(expectedTrack);
  });

  it('returns every condition that holds as a reason', () => {
    const answers = buildAnswers({
      goal: 'painTension',
      painScore: 5,
      hasSittingPain: true,
      hasExercisePain: true,
      hasDifficultyRelaxing: true,
    });

    expect(selectTrack(answers).reasons).toEqual([
      'painTensionGoal',
      'painScore',
      'multiplePainAnswers',
      'difficultyRelaxing',
    ]);
  });
});

describe('getCurrentTrack', () => {
  it('follows the latest screening', () => {
    const screenings = [
      buildScreening({ goal: 'painTension' }),
      buildScreening({ goal: 'urgency' }),
    ];

    expect(getCurrentTrack({ screenings })).toBe('balanced');
  });

  it('is releaseFirst without a screening', () => {
    expect(getCurrentTrack({ screenings: [] })).toBe('releaseFirst');
  });
});
