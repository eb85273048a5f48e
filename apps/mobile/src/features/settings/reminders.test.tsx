import { HOUR_MS } from '@plinth/domain';
import { buildHistory } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { addReminder } from '../../../test/flows';
import { renderApp } from '../../../test/renderApp';
import { suspendApp } from '../../../test/system';
import { pressButton, queryButton, toggleSwitch } from '../../../test/user';

async function renderSettings() {
  const { services, database } = await renderApp({ history: buildHistory() });
  await pressButton('Settings');
  return { reminders: services.reminders, database };
}

it('asks for no permission and schedules nothing by default', async () => {
  const { reminders } = await renderSettings();

  expect(reminders).toMatchObject({ promptCount: 0, scheduled: [] });
});

it('schedules an added reminder', async () => {
  const { reminders } = await renderSettings();

  await addReminder('08:30');

  expect(reminders.scheduled).toEqual([
    { time: '08:30', message: 'Time for your pelvic floor session' },
  ]);
});

it('reschedules with neutral text in discreet mode', async () => {
  const { reminders } = await renderSettings();
  await addReminder('08:30');

  await toggleSwitch('Discreet mode');

  expect(reminders.scheduled).toEqual([{ time: '08:30', message: 'Time for your routine' }]);
});

it('reschedules on foreground', async () => {
  const { reminders } = await renderSettings();
  await addReminder('08:30');
  reminders.scheduled = [];

  await suspendApp(HOUR_MS);

  expect(reminders.scheduled).toMatchObject([{ time: '08:30' }]);
});

it('cancels a removed reminder', async () => {
  const { reminders } = await renderSettings();
  await addReminder('18:30');

  await pressButton('Remove the 18:30 reminder');

  expect(reminders.scheduled).toEqual([]);
});

it('explains a duplicate time', async () => {
  await renderSettings();
  await addReminder('18:30');

  await addReminder('18:30');

  expect(screen.getByText('You already have a reminder at 18:30.')).toBeVisible();
});

it('offers no fourth reminder', async () => {
  await renderSettings();

  for (const time of ['08:00', '13:00', '20:00']) await addReminder(time);

  expect(queryButton(/^Add a reminder/)).toBeNull();
});

it('keeps the picked time for a retry after a failed write', async () => {
  const { reminders, database } = await renderSettings();
  await database.runReadOnly(() => addReminder('18:30'));

  await pressButton(/^Add a reminder/);
  await pressButton('Done');

  expect(reminders.scheduled).toMatchObject([{ time: '18:30' }]);
});

it('recovers on foreground from a failure to schedule', async () => {
  const { reminders } = await renderSettings();
  jest
    .spyOn(reminders, 'replaceSchedule')
    .mockRejectedValueOnce(new Error('Scheduler unavailable'));
  await addReminder('18:30');

  await suspendApp(HOUR_MS);

  expect(reminders.scheduled).toMatchObject([{ time: '18:30' }]);
});

describe('without permission', () => {
  async function renderDeniedReminder() {
    const { reminders } = await renderSettings();
    reminders.promptAnswer = 'denied';
    await addReminder('18:30');
    return reminders;
  }

  it('shows a new reminder as off', async () => {
    await renderDeniedReminder();

    expect(screen.getByText('Off')).toBeVisible();
  });

  it('links to the system settings', async () => {
    const reminders = await renderDeniedReminder();

    await pressButton('Open phone settings');

    expect(reminders.hasOpenedSystemSettings).toBe(true);
  });

  it('schedules the reminder once permission is granted there', async () => {
    const reminders = await renderDeniedReminder();
    reminders.permission = 'granted';

    await suspendApp(HOUR_MS);

    expect(reminders.scheduled).toMatchObject([{ time: '18:30' }]);
  });

  it('shows an existing reminder as off after permission is withdrawn', async () => {
    const { reminders } = await renderSettings();
    await addReminder('18:30');
    reminders.permission = 'denied';

    await suspendApp(HOUR_MS);

    expect(screen.getByText('Off')).toBeVisible();
  });
});
