import type { Goal, ScreeningAnswers } from '@plinth/domain';

export type AnswerKey = keyof ScreeningAnswers;

export interface QuestionPage {
  question: string;
  /** What counts as an answer. */
  scope: string;
  /** Why the app asks. */
  purpose: string;
  answerKeys: AnswerKey[];
}

export const QUESTION_PAGES: QuestionPage[] = [
  {
    question: 'What brings you here?',
    scope: 'Pick the closest of these four.',
    purpose: 'It sets your mix of squeezing and letting go.',
    answerKeys: ['goal'],
  },
  {
    question: 'How long ago was your prostate surgery?',
    scope: 'Any operation on the prostate counts.',
    purpose: 'The first weeks after surgery are for healing.',
    answerKeys: ['weeksSinceSurgery'],
  },
  {
    question: 'How much pelvic pain do you have right now?',
    scope: 'Anywhere between your hips, in your genitals or where you sit.',
    purpose: 'Squeezing a sore muscle can make it worse.',
    answerKeys: ['painScore'],
  },
  {
    question: 'Does it hurt to sit?',
    scope: 'An ache, pressure or burning behind your scrotum, or in your tailbone.',
    purpose: 'It can be a sign of muscles that are too tight.',
    answerKeys: ['hasSittingPain'],
  },
  {
    question: 'Does it hurt when you pee?',
    scope: 'Stinging, burning or an ache, during or just after.',
    purpose: 'Tension is one cause. Infection is another, so tell a doctor too.',
    answerKeys: ['hasUrinationPain'],
  },
  {
    question: 'Does it hurt to ejaculate, or after exercise?',
    scope: 'Then or in the hours after. Choose No if it doesn’t apply.',
    purpose: 'Both work these muscles hard.',
    answerKeys: ['hasEjaculationPain', 'hasExercisePain'],
  },
  {
    question: 'Is it hard to relax your pelvic muscles, or to start peeing?',
    scope: 'You feel clenched between your legs, or have to wait or push to get going.',
    purpose: 'A muscle has to let go before it can get stronger.',
    answerKeys: ['hasDifficultyRelaxing'],
  },
  {
    question: 'Do you have any bleeding or a fever right now?',
    scope:
      'Blood in your urine or semen, or from your anus or a wound. A high temperature or shakes.',
    purpose: 'These need a professional before any exercise.',
    answerKeys: ['hasBleedingOrFever'],
  },
];

export const GOAL_DESCRIPTIONS: Record<Goal, string> = {
  postSurgery: 'I want my control back',
  exertionLeak: 'When I cough, lift or stand',
  urgency: 'I have to rush, or go often',
  painTension: 'I ache, or feel tight',
};

export const ANSWER_LABELS: Record<AnswerKey, string> = {
  goal: 'Goal',
  weeksSinceSurgery: 'Time since surgery',
  painScore: 'Pain right now',
  hasSittingPain: 'Pain when sitting',
  hasUrinationPain: 'Pain when peeing',
  hasEjaculationPain: 'Pain when you ejaculate',
  hasExercisePain: 'Pain after exercise',
  hasDifficultyRelaxing: 'Hard to relax or start peeing',
  hasBleedingOrFever: 'Bleeding or fever',
};
