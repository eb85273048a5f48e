import { DAY_MS, MINUTE_MS } from '@plinth/domain';
import { buildHistory } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { savePainScore, startSession, stopForPain } from '../../../test/flows';
import { renderApp } from '../../../test/renderApp';
import { setAppState, suspendApp } from '../../../test/system';
import { pressButton, queryHeading, selectOption } from '../../../test/user';

async function renderRunningSession() {
  const app = await renderApp({ history: buildHistory() });
  await startSession();
  return app;
}

describe('a score that was chosen but not saved', () => {
  async function renderUnsavedScore() {
    const app = await renderApp({ history: buildHistory() });
    await pressButton('Log pain');
    await selectOption('Pain 9 of 10');
    return app;
  }

  it('starts an ease-off if the app is closed', async () => {
    const { restartApp } = await renderUnsavedScore();

    await setAppState('background');
    await restartApp();

    expect(screen.getByText(/^You logged pain of 9 today/)).toBeVisible();
  });

  it('is replaced when the user returns and saves another', async () => {
    const { database } = await renderUnsavedScore();
    await suspendApp(MINUTE_MS);

    await savePainScore(2);

    expect(database.selectRows('SELECT pain FROM pain_log')).toEqual([{ pain: 2 }]);
  });

  it('is removed when the user returns and discards it', async () => {
    const { database } = await renderUnsavedScore();
    await suspendApp(MINUTE_MS);

    await pressButton('Cancel');
    await pressButton('Discard answers');

    expect(database.selectRows('SELECT pain FROM pain_log')).toEqual([]);
  });
});

describe('the check after "It hurts"', () => {
  it('reopens after a restart if it was not answered', async () => {
    const { restartApp } = await renderRunningSession();
    await stopForPain();

    await restartApp();

    expect(screen.getByRole('checkbox', { name: 'Pain' })).toBeChecked();
  });

  it('does not reopen once it is answered', async () => {
    const { restartApp } = await renderRunningSession();
    await stopForPain();
    await restartApp();
    await savePainScore(2);

    await restartApp();

    expect(queryHeading('Slow breaths')).toBeVisible();
  });

  it('opens even if the session cannot be saved', async () => {
    const { database } = await renderRunningSession();
    await database.runReadOnly(stopForPain);

    await pressButton('Leave anyway');

    expect(screen.getByRole('checkbox', { name: 'Pain' })).toBeChecked();
  });
});

it('names the date of a session that was left days ago', async () => {
  await renderRunningSession();

  await suspendApp(3 * DAY_MS);

  expect(screen.getByText(/^Partial session on Mon 15 Feb/)).toBeVisible();
});
