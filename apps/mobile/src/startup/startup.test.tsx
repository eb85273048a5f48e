import { buildHistory, buildSessions } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { openTestDatabase } from '../../test/testDatabase';
import { pressButton, queryHeading } from '../../test/user';

describe('when the database fails to open', () => {
  const renderFailedLaunch = () =>
    renderApp({
      history: buildHistory({ sessions: buildSessions(1) }),
      configureServices: ({ openDatabase }) =>
        openDatabase.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN')),
    });

  it('shows an error', async () => {
    await renderFailedLaunch();

    expect(queryHeading('Plinth couldn’t open your data')).toBeVisible();
  });

  it('opens the existing data on retry', async () => {
    await renderFailedLaunch();

    await pressButton('Try again');

    expect(screen.getByLabelText('This week: 1 of 14 sessions')).toBeVisible();
  });
});

it('asks for an update when the database is from a newer version', async () => {
  const database = openTestDatabase();
  await database.execAsync('PRAGMA user_version = 99');

  await renderApp({ database });

  expect(queryHeading('Plinth needs an update')).toBeVisible();
});

it('launches when the optional services fail', async () => {
  const error = new Error('Service unavailable');

  await renderApp({
    history: buildHistory(),
    configureServices(services) {
      jest.spyOn(services.flagStorage, 'getItem').mockRejectedValue(error);
      jest.spyOn(services.reminders, 'getPermission').mockRejectedValue(error);
      services.fileExports.deleteFiles.mockRejectedValue(error);
      services.screenPrivacy.setProtection.mockRejectedValue(error);
    },
  });

  expect(queryHeading('Today')).toBeVisible();
});

it('accepts the disclaimer on retry after a failed write', async () => {
  const { database } = await renderApp();
  await database.runReadOnly(() => pressButton('I understand'));

  await pressButton('I understand');

  expect(queryHeading('What brings you here?')).toBeVisible();
});

describe('when a screen throws', () => {
  const error = new Error('createId failed');

  async function renderFailedScreen() {
    const { services } = await renderApp({ history: buildHistory() });
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(services, 'createId').mockImplementation(() => {
      throw error;
    });
    await pressButton('Start');
    return services;
  }

  it('records the error', async () => {
    const { crashLogger } = await renderFailedScreen();

    expect(crashLogger.recordError).toHaveBeenCalledWith('render_failed', error);
  });

  it('returns to Home on retry', async () => {
    await renderFailedScreen();

    await pressButton('Try again');

    expect(queryHeading('Today')).toBeVisible();
  });
});
