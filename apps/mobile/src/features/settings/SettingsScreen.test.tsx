import { buildHistory } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { advanceSeconds } from '../../../test/system';
import { pressButton, queryHeading, selectOption, toggleSwitch } from '../../../test/user';

async function renderSettings() {
  const app = await renderApp({ history: buildHistory() });
  await pressButton('Settings');
  return app;
}

it.each([
  ['Discreet mode', true],
  ['Sound', false],
  ['Haptics', false],
])('keeps a change to %s across a restart', async (name, checked) => {
  const { restartApp } = await renderSettings();
  await toggleSwitch(name);

  await restartApp();
  await pressButton('Settings');

  expect(screen.getByRole('switch', { name, checked })).toBeVisible();
});

it('applies a change on retry after a failed write', async () => {
  const { database } = await renderSettings();
  await database.runReadOnly(() => toggleSwitch('Discreet mode'));

  await toggleSwitch('Discreet mode');

  expect(screen.getByRole('switch', { name: 'Discreet mode' })).toBeChecked();
});

it('previews a sound at the chosen volume', async () => {
  const { services } = await renderSettings();
  await selectOption('Cue volume 5 of 5');
  await pressButton('Try the cues');

  await pressButton(/^Try Release/);

  expect(services.audio.playSound.mock.calls).toEqual([['release', 1]]);
});

it('previews a whole haptic pattern', async () => {
  const { services } = await renderSettings();
  await pressButton('Try the cues');

  await pressButton(/^Try Breathe in/);
  await advanceSeconds(1);

  expect(services.haptics.playPulse).toHaveBeenCalledTimes(3);
});

it('hides the app in the app switcher only while discreet mode is on', async () => {
  const { services } = await renderSettings();

  await toggleSwitch('Discreet mode');
  await toggleSwitch('Discreet mode');

  expect(services.screenPrivacy.setProtection.mock.calls).toEqual([[false], [true], [false]]);
});

it('says that a new phone starts empty', async () => {
  await renderSettings();

  expect(screen.getByText(/a new phone starts empty/)).toBeVisible();
});

it('opens the disclaimer', async () => {
  await renderSettings();

  await pressButton('Disclaimer');

  expect(queryHeading('This is not a medical device')).toBeVisible();
});
