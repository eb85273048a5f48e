import { NOW } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { answerScreening, playToEnd, savePainScore } from '../flows';
import { renderApp } from '../renderApp';
import { pressButton, queryButton, queryHeading } from '../user';

describe('AC1 a fresh install shows only the disclaimer until it is accepted', () => {
  it('shows the disclaimer', async () => {
    await renderApp();

    expect(queryHeading('This is not a medical device')).toBeVisible();
  });

  it('offers no control other than "I understand"', async () => {
    await renderApp();

    const controls = screen.getAllByRole(/button|tab|link/, { includeHiddenElements: true });

    expect(controls).toEqual([queryButton('I understand')]);
  });

  it('shows the disclaimer again after a restart without acceptance', async () => {
    const { restartApp } = await renderApp();

    await restartApp();

    expect(queryHeading('This is not a medical device')).toBeVisible();
  });

  it('opens the screening on acceptance', async () => {
    await renderApp();

    await pressButton('I understand');

    expect(queryHeading('What brings you here?')).toBeVisible();
  });

  it('records disclaimerAcceptedAt', async () => {
    const { database } = await renderApp();

    await pressButton('I understand');

    expect(database.selectRows('SELECT * FROM profile')).toMatchObject([
      { disclaimer_accepted_at: NOW, track: null },
    ]);
  });
});

it('keeps the first session of a new user across a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButton('I understand');
  await answerScreening();
  await pressButton('Save and continue');
  await pressButton('Start');
  await pressButton('Begin session');
  await playToEnd();
  await savePainScore(0);

  await restartApp();

  expect(screen.getByLabelText('First holds, Done at 12:00')).toBeVisible();
});
