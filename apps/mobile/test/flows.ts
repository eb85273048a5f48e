/** Multi-step user flows that several test files share. */
import { LEAD_IN_SECONDS, type ScreeningAnswers } from '@plinth/domain';
import { buildAnswers } from '@plinth/domain/test';

import { GOAL_LABELS } from '../src/lib/format/labels';
import { advanceSeconds } from './system';
import { enterText, openTab, pressButton, queryButton, selectOption } from './user';

const toYesNo = (answer: boolean) => (answer ? 'Yes' : 'No');

async function answerPage(...optionNames: (string | RegExp)[]): Promise<void> {
  for (const name of optionNames) await selectOption(name);
  await pressButton('Continue');
}

/** Answers all eight pages, and stops on the stop card or the result. */
export async function answerScreening(overrides: Partial<ScreeningAnswers> = {}): Promise<void> {
  const answers = buildAnswers(overrides);
  await answerPage(new RegExp(`^${GOAL_LABELS[answers.goal]}`));
  if (answers.weeksSinceSurgery === null) await selectOption(/^Not applicable/);
  else await enterText('Weeks since surgery', String(answers.weeksSinceSurgery));
  await pressButton('Continue');
  await answerPage(`Pain ${answers.painScore} of 10`);
  await answerPage(toYesNo(answers.hasSittingPain));
  await answerPage(toYesNo(answers.hasUrinationPain));
  await answerPage(
    `Pain when you ejaculate: ${toYesNo(answers.hasEjaculationPain)}`,
    `Pain after exercise: ${toYesNo(answers.hasExercisePain)}`,
  );
  await answerPage(toYesNo(answers.hasDifficultyRelaxing));
  await answerPage(toYesNo(answers.hasBleedingOrFever));
}

/** Presses Start on Home and waits until the first phase begins. */
export async function startSession(): Promise<void> {
  await pressButton('Start');
  await advanceSeconds(LEAD_IN_SECONDS);
}

/** Lets the running player reach its end. */
export async function playToEnd(): Promise<void> {
  while (queryButton('Pause')) await advanceSeconds(30);
}

export async function endSessionEarly(): Promise<void> {
  await pressButton('End');
  await pressButton('End now');
}

export async function stopForPain(): Promise<void> {
  await pressButton('End');
  await pressButton('It hurts');
}

export async function savePainScore(score: number): Promise<void> {
  await selectOption(`Pain ${score} of 10`);
  await pressButton('Save');
}

export async function openReport(): Promise<void> {
  await openTab('Progress');
  await pressButton('Report');
}

export async function addReminder(time: string): Promise<void> {
  await pressButton(/^Add a reminder/);
  await enterText('HH:mm', time);
  await pressButton('Done');
}

/** Starts on Home. */
export async function deleteAllData(): Promise<void> {
  await pressButton('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}
