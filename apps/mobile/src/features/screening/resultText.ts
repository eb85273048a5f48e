import {
  MAX_PAIN_SCORE,
  PAIN_ANSWER_KEYS,
  type ScreeningAnswers,
  selectTrack,
  type TrackReason,
  WEEKS_PER_YEAR,
} from '@plinth/domain';

import { GOAL_LABELS } from '../../lib/format/labels';
import { formatList } from '../../lib/format/lists';
import { formatCount } from '../../lib/format/numbers';
import { ANSWER_LABELS, type AnswerKey, QUESTION_PAGES } from './questions';

const PAIN_SITUATIONS = {
  hasSittingPain: 'when you sit',
  hasUrinationPain: 'when you pee',
  hasEjaculationPain: 'when you ejaculate',
  hasExercisePain: 'after exercise',
};

function describeReason(reason: TrackReason, answers: ScreeningAnswers): string {
  switch (reason) {
    case 'painTensionGoal':
      return 'You came here for pelvic pain or tension';
    case 'painScore':
      return `Your pain right now is ${formatAnswer(answers, 'painScore')}`;
    case 'multiplePainAnswers': {
      const painKeys = PAIN_ANSWER_KEYS.filter((key) => answers[key]);
      return `It hurts ${formatList(painKeys.map((key) => PAIN_SITUATIONS[key]))}`;
    }
    case 'difficultyRelaxing':
      return 'You find it hard to relax or to start peeing';
    case 'postSurgeryGoal':
      return 'You want your control back after prostate surgery';
    case 'exertionLeakGoal':
      return 'You leak when you cough, lift or stand';
    case 'urgencyGoal':
      return 'You get sudden urges, which call for calm as much as strength';
  }
}

export function describeReasons(answers: ScreeningAnswers): string[] {
  const { track, reasons } = selectTrack(answers);
  const descriptions = reasons.map((reason) => describeReason(reason, answers));
  if (track === 'releaseFirst') return descriptions;

  const painText =
    answers.painScore === 0
      ? 'You have no pain right now'
      : `Your pain is mild (${formatAnswer(answers, 'painScore')})`;
  return [...descriptions, `${painText}, and you can relax the muscles`];
}

function formatWeeksSinceSurgery(weekCount: number | null): string {
  if (weekCount === null) return 'Not applicable';
  if (weekCount === 0) return 'Less than a week';
  return weekCount % WEEKS_PER_YEAR === 0
    ? formatCount(weekCount / WEEKS_PER_YEAR, 'year')
    : formatCount(weekCount, 'week');
}

export function formatAnswer(answers: ScreeningAnswers, key: AnswerKey): string {
  if (key === 'goal') return GOAL_LABELS[answers.goal];
  if (key === 'weeksSinceSurgery') return formatWeeksSinceSurgery(answers.weeksSinceSurgery);
  if (key === 'painScore') return `${answers.painScore} out of ${MAX_PAIN_SCORE}`;
  return answers[key] ? 'Yes' : 'No';
}

export function describeChanges(previous: ScreeningAnswers, answers: ScreeningAnswers): string[] {
  return QUESTION_PAGES.flatMap((page) => page.answerKeys)
    .filter((key) => previous[key] !== answers[key])
    .map(
      (key) =>
        `${ANSWER_LABELS[key]}: ${formatAnswer(answers, key)} (was ${formatAnswer(previous, key)})`,
    );
}
