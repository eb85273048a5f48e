import { buildHistory, buildPainLog, buildSessions } from '@plinth/domain/test';

import { deleteAllData } from '../../../test/flows';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton, queryButton, queryHeading } from '../../../test/user';
import { CUE_INTRODUCTION_FLAG } from '../../state/onboardingStore';

const NOTE = 'A private note';

function renderPopulatedApp() {
  return renderApp({
    history: buildHistory({ sessions: buildSessions(2), painLogs: [buildPainLog({ note: NOTE })] }),
    settings: { reminderTimes: ['08:00'] },
    configureServices: ({ reminders }) => (reminders.permission = 'granted'),
  });
}

it.each(['', 'delete', 'DELET'])('stays disabled for the input %j', async (input) => {
  await renderPopulatedApp();
  await pressButton('Settings');
  await pressButton('Delete all data');

  await enterText('Type DELETE to confirm', input);

  expect(queryButton('Delete everything')).toBeDisabled();
});

it('leaves no note in the database bytes', async () => {
  const { database } = await renderPopulatedApp();

  await deleteAllData();

  expect(database.getBytes().includes(NOTE)).toBe(false);
});

it('removes the flags', async () => {
  const { services } = await renderPopulatedApp();

  await deleteAllData();

  expect(await services.flagStorage.getItem(CUE_INTRODUCTION_FLAG)).toBeNull();
});

it('cancels the reminders', async () => {
  const { services } = await renderPopulatedApp();

  await deleteAllData();

  expect(services.reminders.scheduled).toEqual([]);
});

it('deletes the exported files', async () => {
  const { services } = await renderPopulatedApp();
  services.fileExports.deleteFiles.mockClear();

  await deleteAllData();

  expect(services.fileExports.deleteFiles).toHaveBeenCalledTimes(1);
});

it('shows the disclaimer after a restart', async () => {
  const { restartApp } = await renderPopulatedApp();
  await deleteAllData();

  await restartApp();

  expect(queryHeading('This is not a medical device')).toBeVisible();
});

it('can be retried after a failed write', async () => {
  const { database } = await renderPopulatedApp();
  await database.runReadOnly(deleteAllData);

  await pressButton('Delete everything');

  expect(queryHeading('This is not a medical device')).toBeVisible();
});
