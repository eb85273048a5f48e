import type { Settings } from '@plinth/domain';
import { buildHistory } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import {
  endSessionEarly,
  playToEnd,
  savePainScore,
  startSession,
  stopForPain,
} from '../../../test/flows';
import { renderApp } from '../../../test/renderApp';
import { REVEALING_WORDS } from '../../../test/revealingWords';
import { advanceTime } from '../../../test/system';
import {
  doubleTapButton,
  enterText,
  getExposedText,
  pressButton,
  pressDelayedButton,
  pressControl,
  queryButton,
  queryHeading,
  selectOption,
} from '../../../test/user';

const NOTE_LABEL = 'Note (optional)';

async function renderCheck(endSession = endSessionEarly, settings: Partial<Settings> = {}) {
  const app = await renderApp({ history: buildHistory(), settings });
  await startSession();
  await endSession();
  return app;
}

async function renderPainLog() {
  const app = await renderApp({ history: buildHistory() });
  await pressButton('Log pain');
  return app;
}

describe('the post-session check', () => {
  it('stores every answer with the session', async () => {
    const { database } = await renderCheck();
    await pressControl('checkbox', 'Burning');
    await selectOption('Effort 4 of 5');
    await enterText(NOTE_LABEL, 'Tired');

    await savePainScore(2);

    expect(
      database.selectRows(
        'SELECT pain, flags, effort, note FROM pain_log JOIN session ON session.id = session_id',
      ),
    ).toEqual([{ pain: 2, flags: '["burning"]', effort: 4, note: 'Tired' }]);
  });

  it('stores no pain log when it is skipped', async () => {
    const { database } = await renderCheck();

    await pressDelayedButton('Skip this check');

    expect(database.selectRows('SELECT * FROM pain_log')).toEqual([]);
  });

  it('is not skipped by the second tap of a double tap on End now', async () => {
    await renderCheck();
    await advanceTime(250);

    await pressButton('Skip this check');

    expect(queryHeading('How was it?')).toBeVisible();
  });

  it('says what skipping means after a completed squeeze session', async () => {
    await renderCheck(playToEnd);

    expect(screen.getByText('Skipped checks don’t count towards longer holds.')).toBeVisible();
  });

  it('exposes only neutral text in discreet mode', async () => {
    await renderCheck(playToEnd, { discreet: true });

    expect(getExposedText()).not.toMatch(REVEALING_WORDS);
  });

  it.each([/^A few questions/, 'Save'])(
    'shows the questions in discreet mode once %s is pressed',
    async (buttonName) => {
      await renderCheck(endSessionEarly, { discreet: true });

      await pressButton(buttonName);

      expect(queryHeading('Pain during the session')).toBeVisible();
    },
  );
});

describe('after "It hurts"', () => {
  it('has the pain flag set', async () => {
    await renderCheck(stopForPain);

    expect(screen.getByRole('checkbox', { name: 'Pain' })).toBeChecked();
  });

  it('has no Skip', async () => {
    await renderCheck(stopForPain);

    expect(queryButton('Skip this check')).toBeNull();
  });

  it('recommends release even for a low score', async () => {
    await renderCheck(stopForPain);

    await savePainScore(1);

    expect(queryHeading('Slow breaths')).toBeVisible();
  });
});

describe('a standalone pain log', () => {
  it('is stored once, with no session, after a double tap', async () => {
    const { database } = await renderPainLog();
    await selectOption('Pain 3 of 10');

    await doubleTapButton('Save');

    expect(database.selectRows('SELECT session_id, pain FROM pain_log')).toEqual([
      { session_id: null, pain: 3 },
    ]);
  });

  it('requires a score', async () => {
    await renderPainLog();

    await pressButton('Save');

    expect(screen.getByText('Choose a number from 0 to 10 first.')).toBeVisible();
  });

  it('returns straight to Home for pain 6', async () => {
    await renderPainLog();

    await savePainScore(6);

    expect(queryHeading('Today')).toBeVisible();
  });

  it('opens the care sheet for bleeding with no pain', async () => {
    await renderPainLog();
    await pressControl('checkbox', 'Bleeding');

    await savePainScore(0);

    expect(queryHeading('Get help now if you have any of these')).toBeOnTheScreen();
  });

  it.each([
    ['SQL syntax', `'); DROP TABLE pain_log; --`, `'); DROP TABLE pain_log; --`],
    ['280 emoji', '😀'.repeat(281), '😀'.repeat(280)],
    ['an emoji across the limit', `${'a'.repeat(279)}👍🏽`, 'a'.repeat(279)],
  ])('stores a note with %s', async (_description, input, expectedNote) => {
    const { database } = await renderPainLog();
    await enterText(NOTE_LABEL, input);

    await savePainScore(1);

    expect(database.selectRows('SELECT note FROM pain_log')).toEqual([{ note: expectedNote }]);
  });

  it('asks before discarding a note', async () => {
    await renderPainLog();
    await enterText(NOTE_LABEL, 'After cycling');

    await pressButton('Cancel');

    expect(queryHeading('Leave without saving?')).toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    const { database } = await renderPainLog();

    await database.runReadOnly(() => savePainScore(3));

    expect(screen.getByText(/^That didn’t save/)).toBeVisible();
  });

  it('keeps the answers for a retry after a failed write', async () => {
    const { database } = await renderPainLog();
    await enterText(NOTE_LABEL, 'After cycling');
    await database.runReadOnly(() => savePainScore(3));

    await pressButton('Save');

    expect(database.selectRows('SELECT pain, note FROM pain_log')).toEqual([
      { pain: 3, note: 'After cycling' },
    ]);
  });
});
