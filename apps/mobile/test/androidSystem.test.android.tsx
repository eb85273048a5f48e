import { buildHistory, buildPainLog } from '@plinth/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { answerScreening, startSession } from './flows';
import { renderApp } from './renderApp';
import { blurAndroidWindow, pressAndroidBack } from './system';
import { pressButton, queryButton, queryHeading, selectOption } from './user';

describe('Android Back', () => {
  it('goes to the previous question', async () => {
    await renderApp({ history: buildHistory({ screenings: [] }) });
    await selectOption(/^Sudden urges/);
    await pressButton('Continue');

    await pressAndroidBack();

    expect(screen.getByLabelText('Question 1 of 8')).toBeVisible();
  });

  it('goes from the result of a retake to its last question', async () => {
    await renderApp({ history: buildHistory() });
    await pressButton('Settings');
    await pressButton(/^Retake screening/);
    await answerScreening();

    await pressAndroidBack();

    expect(screen.getByLabelText('Question 8 of 8')).toBeVisible();
  });

  it('asks before ending a session', async () => {
    await renderApp({ history: buildHistory() });
    await startSession();

    await pressAndroidBack();

    expect(queryHeading('End now?')).toBeOnTheScreen();
  });

  it('does not skip the check after "It hurts"', async () => {
    await renderApp({ history: buildHistory() });
    await startSession();
    await pressButton('End');
    await pressButton('It hurts');

    await pressAndroidBack();

    expect(queryHeading('How was it?')).toBeVisible();
  });

  it('closes a sheet', async () => {
    await renderApp({ history: buildHistory({ painLogs: [buildPainLog({ pain: 8 })] }) });
    await pressButton('When to get help now');

    // Android delivers Back to an open modal as this event.
    fireEvent(screen.getByRole('button', { name: 'Close' }), 'requestClose');

    expect(queryButton('Close')).toBeNull();
  });
});

it('pauses a session when the window loses focus', async () => {
  await renderApp({ history: buildHistory() });
  await startSession();

  await blurAndroidWindow();

  expect(queryHeading('Paused')).toBeVisible();
});
