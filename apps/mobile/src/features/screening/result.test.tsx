import type { ScreeningAnswers } from '@plinth/domain';
import { buildHistory } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { answerScreening } from '../../../test/flows';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/system';
import {
  enterText,
  getExposedText,
  pressButton,
  pressDelayedButton,
  queryButton,
  queryHeading,
  selectOption,
} from '../../../test/user';

async function renderResult(answers: Partial<ScreeningAnswers> = {}) {
  const app = await renderApp({ history: buildHistory({ screenings: [] }) });
  await answerScreening(answers);
  return app;
}

it.each([
  ['postSurgery', 'Strengthen'],
  ['urgency', 'Balanced'],
  ['painTension', 'Release first'],
] as const)('names the track for goal %s', async (goal, expectedTrack) => {
  await renderResult({ goal });

  expect(queryHeading(expectedTrack)).toBeVisible();
});

it('gives every reason in terms of the answers', async () => {
  await renderResult({
    painScore: 5,
    hasSittingPain: true,
    hasExercisePain: true,
    hasDifficultyRelaxing: true,
  });

  expect(getExposedText()).toContain(
    [
      'Your pain right now is 5 out of 10',
      'It hurts when you sit and after exercise',
      'You find it hard to relax or to start peeing',
    ].join('\n'),
  );
});

it('names the lesson to read first', async () => {
  await renderResult({ goal: 'painTension' });

  expect(screen.getByText('Read first: Letting go')).toBeVisible();
});

it('shows the care card for pain 7', async () => {
  await renderResult({ painScore: 7 });

  expect(queryHeading('See a healthcare professional')).toBeVisible();
});

it('shows the clearance note 2 weeks after surgery', async () => {
  await renderResult({ weeksSinceSurgery: 2 });

  expect(screen.getByText(/Never exercise with a catheter in/)).toBeVisible();
});

describe('with bleeding or fever', () => {
  it('shows the stop card ahead of the result', async () => {
    await renderResult({ hasBleedingOrFever: true });

    expect(getExposedText()).toMatch(
      /See a professional before you practise.*Loss of bowel control/s,
    );
  });

  it('shows the result after the stop card', async () => {
    await renderResult({ hasBleedingOrFever: true });

    await pressDelayedButton('I understand');

    expect(screen.getByText(/^Get checked first/)).toBeVisible();
  });
});

describe('changing an answer', () => {
  it('returns straight to an updated result', async () => {
    await renderResult();
    await pressButton(/^Pain right now/);
    await selectOption('Pain 4 of 10');

    await pressButton('Continue');

    expect(queryHeading('Release first')).toBeVisible();
  });

  it('accepts the time since surgery in years', async () => {
    await renderResult();
    await pressButton(/^Time since surgery/);
    await selectOption('Years');
    await enterText('Years since surgery', '6');

    await pressButton('Continue');

    expect(queryButton('Time since surgery, 6 years')).toBeVisible();
  });
});

describe('saving', () => {
  it('ignores the second tap of a double tap on Continue', async () => {
    const { database } = await renderResult();
    await advanceTime(250);

    await pressButton('Save and continue');

    expect(database.selectRows('SELECT * FROM screening')).toEqual([]);
  });

  it('updates the profile', async () => {
    const { database } = await renderResult({ goal: 'postSurgery', weeksSinceSurgery: 2 });

    await pressDelayedButton('Save and continue');

    expect(database.selectRows('SELECT * FROM profile')).toMatchObject([
      { goal: 'postSurgery', weeks_since_surgery: 2, track: 'strengthen', screened_at: Date.now() },
    ]);
  });

  it('stores no answers if the profile update fails', async () => {
    const { database } = await renderResult();
    await database.execAsync(
      `CREATE TRIGGER reject_update BEFORE UPDATE ON profile BEGIN SELECT RAISE(ABORT, 'rejected'); END`,
    );

    await pressDelayedButton('Save and continue');

    expect(database.selectRows('SELECT * FROM screening_answer')).toEqual([]);
  });

  it('keeps the answers for a retry after a failed write', async () => {
    const { database } = await renderResult({ goal: 'urgency' });
    await database.runReadOnly(() => pressDelayedButton('Save and continue'));

    await pressDelayedButton('Save and continue');

    expect(screen.getByText('Week 1 of 8 · Balanced')).toBeVisible();
  });
});
