import { getWeekTemplates } from '@plinth/domain';
import { NOW } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { answerScreening, playToEnd, savePainScore } from '../flows';
import { renderApp } from '../renderApp';
import { openTab, pressButton, pressDelayedButton, queryButton, queryHeading } from '../user';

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

describe('AC2 goal painTension with pain 2 gives releaseFirst with no squeezes in week 1', () => {
  async function renderAfterScreening() {
    const app = await renderApp({ hasSeenCueIntroduction: true });
    await pressButton('I understand');
    await answerScreening({ goal: 'painTension', painScore: 2 });
    await pressDelayedButton('Save and continue');
    return app;
  }

  it('sets the track', async () => {
    await renderAfterScreening();

    expect(screen.getByText('Week 1 of 8 · Release first')).toBeVisible();
  });

  it.each(getWeekTemplates('releaseFirst', 1))(
    'plays no squeeze cue in $name',
    async ({ name }) => {
      const { services } = await renderAfterScreening();
      await openTab('Program');
      await pressButton(new RegExp(`^${name}`));

      while (queryButton('Skip phase')) await pressButton('Skip phase');

      const cues = services.audio.playSound.mock.calls.map(([cue]) => cue);
      expect(cues.join()).toMatch(/^((breatheIn|breatheOut|release|rest),)+end$/);
    },
  );
});

it('keeps the first session of a new user across a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButton('I understand');
  await answerScreening();
  await pressDelayedButton('Save and continue');
  await pressButton('Start');
  await pressButton('Begin session');
  await playToEnd();
  await savePainScore(0);

  await restartApp();

  expect(screen.getByLabelText('First holds, Done at 12:00')).toBeVisible();
});
