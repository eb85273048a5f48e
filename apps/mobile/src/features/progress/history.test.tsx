import type { PracticeHistory } from '@plinth/domain';
import {
  buildCheck,
  buildHistory,
  buildPainLog,
  buildSession,
  buildSessions,
  getTimeDaysAgo,
} from '@plinth/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { advanceSeconds } from '../../../test/system';
import {
  getExposedText,
  openTab,
  pressButton,
  queryButton,
  queryHeading,
} from '../../../test/user';

const SESSION = buildSession({ status: 'partial' });
const EASE_OFF_WARNING = /^You are easing off because of this entry/;

async function renderHistory(history: Partial<PracticeHistory> = {}) {
  const app = await renderApp({ history: buildHistory({ sessions: [SESSION], ...history }) });
  await openTab('Progress');
  return app;
}

async function requestSessionDeletion() {
  await pressButton(/^First holds/);
  await pressButton('Delete session');
}

it('shows the time really practised', async () => {
  await renderHistory();

  expect(queryButton('First holds, 15 Feb 2027, 12:00 Partial · 1 min')).toBeVisible();
});

it('lists a standalone pain log', async () => {
  await renderHistory({ sessions: [], painLogs: [buildPainLog({ pain: 2 })] });

  expect(queryButton('Pain log, 15 Feb 2027, 12:00 Pain 2 of 10')).toBeVisible();
});

it('shows the check in the detail of its session', async () => {
  await renderHistory({ painLogs: [buildCheck(SESSION, { pain: 2, effort: 4, note: 'Tired' })] });

  await pressButton(/^First holds/);

  expect(getExposedText()).toMatch(/Tired.*Pain: 2 of 10\nEffort: 4 of 5/s);
});

it('loads older entries when the list is scrolled to its end', async () => {
  const oldestSession = buildSession({ kind: 'release', startedAt: getTimeDaysAgo(1) });
  await renderHistory({ sessions: [oldestSession, ...buildSessions(100)] });

  fireEvent.scroll(screen.getByTestId('progress-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 6500 },
      contentSize: { width: 390, height: 7200 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await advanceSeconds(1);

  expect(queryButton(/^Slow breaths/)).toBeVisible();
});

describe('deletion', () => {
  it.each(['swipeableOpen', 'accessibilityAction'])(
    'asks for confirmation on %s',
    async (eventName) => {
      await renderHistory();

      fireEvent(screen.getByRole('button', { name: /^First holds/ }), eventName);

      expect(queryHeading('Delete this session?')).toBeOnTheScreen();
    },
  );

  it('keeps the session when it is declined', async () => {
    await renderHistory();
    await requestSessionDeletion();

    await pressButton('Keep it');

    expect(queryButton(/^First holds/)).toBeVisible();
  });

  it('removes a pain log and keeps its session', async () => {
    const { database } = await renderHistory({ painLogs: [buildCheck(SESSION)] });
    await pressButton(/^First holds/);
    await pressButton('Delete pain log');

    await pressButton('Delete');

    expect(database.selectRows('SELECT id FROM session UNION SELECT id FROM pain_log')).toEqual([
      { id: SESSION.id },
    ]);
  });

  it('warns when it ends an ease-off', async () => {
    await renderHistory({ painLogs: [buildCheck(SESSION, { pain: 8 })] });

    await requestSessionDeletion();

    expect(screen.getByText(EASE_OFF_WARNING)).toBeOnTheScreen();
  });

  it('does not warn when another entry continues the ease-off', async () => {
    await renderHistory({
      painLogs: [buildPainLog({ pain: 6 }), buildCheck(SESSION, { pain: 8 })],
    });

    await requestSessionDeletion();

    expect(screen.queryByText(EASE_OFF_WARNING)).toBeNull();
  });

  it('can be retried after a failed write', async () => {
    const { database } = await renderHistory();
    await requestSessionDeletion();
    await database.runReadOnly(() => pressButton('Delete'));

    await pressButton('Delete');

    expect(database.selectRows('SELECT id FROM session')).toEqual([]);
  });
});
