import {
  buildCheck,
  buildHistory,
  buildScreening,
  buildSessions,
  getTimeDaysAgo,
} from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { endSessionEarly, playToEnd, startSession } from '../../../test/flows';
import { renderApp } from '../../../test/renderApp';
import { advanceSeconds, advanceTime } from '../../../test/system';
import {
  doubleTapButton,
  getExposedText,
  pressButton,
  queryButton,
  queryHeading,
  toggleSwitch,
} from '../../../test/user';

/** "First holds" opens with 30 s of breathing and lasts 150 s at a 3 s hold target. */
const FIRST_SQUEEZE_SECONDS = 30;

async function renderRunningSession(history = buildHistory()) {
  const app = await renderApp({ history });
  await startSession();
  return app;
}

describe('the cue introduction', () => {
  async function renderIntroduction(history = buildHistory()) {
    const app = await renderApp({ history, hasSeenCueIntroduction: false });
    await pressButton('Start');
    return app;
  }

  it('plays a cue when its row is pressed', async () => {
    const { services } = await renderIntroduction();

    await pressButton(/^Try Squeeze, Phase A/);

    expect(services.audio.playSound.mock.calls).toEqual([['squeeze', 0.6]]);
  });

  it('omits the squeeze cue before a release session', async () => {
    await renderIntroduction(
      buildHistory({ screenings: [buildScreening({ goal: 'painTension' })] }),
    );

    expect(getExposedText().match(/(?<=^Try )[^,]+/gm)).toEqual([
      'Release',
      'Breathe in',
      'Breathe out',
      'Finished',
    ]);
  });

  it('is not shown again after a restart', async () => {
    const { restartApp } = await renderIntroduction();
    await pressButton('Begin session');
    await restartApp();

    await pressButton('Start');

    expect(queryHeading('Get ready')).toBeVisible();
  });
});

describe('the lead-in', () => {
  it('gives the position', async () => {
    await renderApp({ history: buildHistory() });

    await pressButton('Start');

    expect(screen.getByText(/^Lie on your back/)).toBeVisible();
  });

  it('returns to Home with nothing saved when it is ended', async () => {
    await renderApp({ history: buildHistory() });
    await pressButton('Start');

    await pressButton('End');

    expect(screen.getByLabelText('This week: 0 of 14 sessions')).toBeVisible();
  });
});

describe('a running session', () => {
  it('describes the current phase', async () => {
    await renderRunningSession();

    await advanceSeconds(FIRST_SQUEEZE_SECONDS + 1);

    expect(getExposedText().split('\n')).toEqual(
      expect.arrayContaining([
        'Squeeze',
        'Shorten and lift. Keep breathing.',
        '2 seconds left in this phase',
        '7/42',
        '1:59 left',
        'Next: release for 3 s',
      ]),
    );
  });

  it('uses the earned hold target', async () => {
    const sessions = buildSessions(3, { startedAt: getTimeDaysAgo(1) });
    await renderRunningSession(
      buildHistory({ sessions, painLogs: sessions.map((session) => buildCheck(session)) }),
    );

    await advanceSeconds(FIRST_SQUEEZE_SECONDS - 1);

    expect(screen.getByText('Next: squeeze for 4 s')).toBeVisible();
  });

  it('stands still while paused', async () => {
    await renderRunningSession();
    await pressButton('Pause');

    await advanceSeconds(60);

    expect(screen.getByText('2:30 left')).toBeVisible();
  });

  it('moves to the next phase on Skip', async () => {
    await renderRunningSession();

    await pressButton('Skip phase');

    expect(queryHeading('Breathe out')).toBeVisible();
  });

  it('counts no time while the End question is open', async () => {
    await renderRunningSession();
    await pressButton('End');
    await advanceSeconds(60);

    await pressButton('Keep going');
    await advanceSeconds(1);

    expect(screen.getByText('2:29 left')).toBeVisible();
  });

  it('switches to neutral labels from the player', async () => {
    await renderRunningSession();

    await toggleSwitch('Discreet mode');

    expect(queryHeading('Phase D')).toBeVisible();
  });

  it('commits to React at most twice in any second', async () => {
    const commitSeconds: number[] = [];
    const recordCommit = () => commitSeconds.push(Math.floor(Date.now() / 1000));
    await renderApp({
      history: buildHistory(),
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={recordCommit}>
          {children}
        </Profiler>
      ),
    });
    await startSession();
    commitSeconds.length = 0;

    for (let step = 0; step < 400; step += 1) await advanceTime(100);

    const commitCounts = commitSeconds.map(
      (second) => commitSeconds.filter((other) => other === second).length,
    );
    expect([1, 2]).toContain(Math.max(...commitCounts));
  });
});

describe('saving', () => {
  it('stores a completed session before the check is answered', async () => {
    const { database } = await renderRunningSession();

    await playToEnd();

    expect(database.selectRows('SELECT * FROM session')).toMatchObject([
      {
        template_id: 'first-holds',
        status: 'completed',
        practised_seconds: 150,
        longest_hold_sec: 3,
      },
    ]);
  });

  it('opens the check after an early end', async () => {
    await renderRunningSession();
    await advanceSeconds(12);

    await endSessionEarly();

    expect(screen.getByText('Partial session saved · 12 s')).toBeVisible();
  });

  it('stores one session after double taps on Start and End now', async () => {
    const { database } = await renderApp({ history: buildHistory() });
    await doubleTapButton('Start');
    await advanceSeconds(20);
    await pressButton('End');

    await doubleTapButton('End now');

    expect(database.selectRows('SELECT id FROM session')).toHaveLength(1);
  });

  it('loses only the current phase when the app is killed', async () => {
    const { database, restartApp } = await renderRunningSession();
    await advanceSeconds(FIRST_SQUEEZE_SECONDS + 5);

    await restartApp();

    expect(database.selectRows('SELECT status, practised_seconds FROM session')).toEqual([
      { status: 'partial', practised_seconds: 33 },
    ]);
  });

  it('keeps playing when a checkpoint fails', async () => {
    const { database } = await renderRunningSession();

    await database.runReadOnly(() => advanceSeconds(FIRST_SQUEEZE_SECONDS));

    expect(queryButton('Pause')).toBeVisible();
  });

  it('keeps the session for a retry after a failed write', async () => {
    const { database } = await renderRunningSession();
    await database.runReadOnly(playToEnd);

    await pressButton('Try again');

    expect(screen.getByText('Session saved · 2 min 30 s')).toBeVisible();
  });
});
