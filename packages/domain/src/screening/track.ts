import type { PracticeHistory, Screening, ScreeningAnswers, Track } from '../records';
import { toLocalDate } from '../time';

const RELEASE_FIRST_PAIN_THRESHOLD = 4;
const RELEASE_FIRST_PAIN_ANSWER_COUNT = 2;

export const PAIN_ANSWER_KEYS = [
  'hasSittingPain',
  'hasUrinationPain',
  'hasEjaculationPain',
  'hasExercisePain',
] as const;

export type TrackReason =
  | 'painTensionGoal'
  | 'painScore'
  | 'multiplePainAnswers'
  | 'difficultyRelaxing'
  | 'postSurgeryGoal'
  | 'exertionLeakGoal'
  | 'urgencyGoal';

export interface TrackSelection {
  track: Track;
  reasons: TrackReason[];
}

function getReleaseFirstReasons(answers: ScreeningAnswers): TrackReason[] {
  const painAnswerCount = PAIN_ANSWER_KEYS.filter((key) => answers[key]).length;
  const reasons: TrackReason[] = [];
  if (answers.goal === 'painTension') reasons.push('painTensionGoal');
  if (answers.painScore >= RELEASE_FIRST_PAIN_THRESHOLD) reasons.push('painScore');
  if (painAnswerCount >= RELEASE_FIRST_PAIN_ANSWER_COUNT) reasons.push('multiplePainAnswers');
  if (answers.hasDifficultyRelaxing) reasons.push('difficultyRelaxing');
  return reasons;
}

export function selectTrack(answers: ScreeningAnswers): TrackSelection {
  const reasons = getReleaseFirstReasons(answers);
  if (reasons.length > 0) return { track: 'releaseFirst', reasons };
  if (answers.goal === 'postSurgery') return { track: 'strengthen', reasons: ['postSurgeryGoal'] };
  if (answers.goal === 'exertionLeak') {
    return { track: 'strengthen', reasons: ['exertionLeakGoal'] };
  }
  return { track: 'balanced', reasons: ['urgencyGoal'] };
}

/** The latest screening decides. Without one, the track that recommends no squeezes applies. */
export function getCurrentTrack(history: Pick<PracticeHistory, 'screenings'>): Track {
  return history.screenings.at(-1)?.track ?? 'releaseFirst';
}

export function createScreening(answers: ScreeningAnswers, now: number): Screening {
  return {
    screenedAt: now,
    localDate: toLocalDate(now),
    answers,
    track: selectTrack(answers).track,
  };
}
