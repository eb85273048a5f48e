import type { PracticeHistory } from '@plinth/domain';
import {
  buildEntitlement,
  buildHistory,
  buildPainLog,
  buildScreening,
  buildSessions,
  getTimeDaysAgo,
  NOW,
} from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import {
  getExposedText,
  openTab,
  pressButton,
  queryButton,
  queryHeading,
} from '../../../test/user';

async function renderProgram(history: Partial<PracticeHistory>) {
  const app = await renderApp({ history: buildHistory(history), entitlement: buildEntitlement() });
  await openTab('Program');
  return app;
}

it.each([
  [0, 0, '0 sessions done. You earn week 2 after 8, or after 4 once 7 days have passed.'],
  [3, 4, '3 sessions done. You earn week 2 after 5 more, or on Thu 18 Feb with 1 more.'],
  [5, 4, '5 sessions done. You earn week 2 after 3 more, or on Thu 18 Feb.'],
  [1, 9, '1 session done. You earn week 2 after 3 more.'],
])(
  'says what remains after %i sessions in %i days',
  async (sessionCount, dayCount, expectedText) => {
    await renderProgram({
      sessions: buildSessions(sessionCount, { startedAt: getTimeDaysAgo(dayCount) }),
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('credits a session from a completed week to that week', async () => {
  const { database } = await renderProgram({ sessions: buildSessions(1, { weekIndex: 3 }) });
  await pressButton(/^Week 2 .*Completed/);
  await pressButton(/^Soft belly/);

  await pressButton('Skip phase');

  expect(
    database.selectRows(`SELECT week_index FROM session WHERE template_id = 'soft-belly'`),
  ).toEqual([{ week_index: 2 }]);
});

it('shows the program as completed after week 8', async () => {
  await renderProgram({ sessions: buildSessions(8, { weekIndex: 8 }) });

  expect(screen.getByText(/^You have completed the program/)).toBeVisible();
});

it('shows the clearance note soon after surgery', async () => {
  await renderProgram({ screenings: [buildScreening({ weeksSinceSurgery: 1 })] });

  expect(queryHeading('Follow your clinician’s clearance')).toBeVisible();
});

it('replaces the purpose of the week while easing off', async () => {
  await renderProgram({ painLogs: [buildPainLog({ pain: 6 })] });

  expect(screen.getByText(/^Release work only/)).toBeVisible();
});

it('shows the stop card, not a suggestion, for a squeeze session on its day', async () => {
  await renderProgram({
    screenings: [buildScreening({ hasBleedingOrFever: true, screenedAt: NOW })],
  });

  await pressButton(/^First holds/);

  expect(queryHeading('See a professional before you practise')).toBeOnTheScreen();
});

describe('picking a squeeze session while easing off', () => {
  async function pickSqueezeSession() {
    await renderProgram({ painLogs: [buildPainLog({ pain: 6 })] });
    await pressButton(/^First holds/);
  }

  it('first says why release is suggested', async () => {
    await pickSqueezeSession();

    expect(screen.getByText(/^You are easing off because/)).toBeOnTheScreen();
  });

  it.each([
    ['Start a release session', /Slow breaths.*Get ready/s],
    ['Start my pick anyway', /First holds.*Get ready/s],
  ])('offers %j', async (buttonName, expectedText) => {
    await pickSqueezeSession();

    await pressButton(buttonName);

    expect(getExposedText()).toMatch(expectedText);
  });
});

describe('the squeeze template of releaseFirst week 3', () => {
  const history = {
    screenings: [buildScreening({ goal: 'painTension' })],
    sessions: buildSessions(2, { kind: 'release', weekIndex: 3 }),
  };

  it('is listed as optional', async () => {
    await renderProgram(history);

    expect(queryButton(/^Gentle squeezes, Optional/)).toBeVisible();
  });

  it('starts after two release sessions', async () => {
    await renderProgram(history);

    await pressButton(/^Gentle squeezes/);

    expect(queryHeading('Get ready')).toBeVisible();
  });

  it.each<[RegExp, Partial<PracticeHistory>]>([
    [/last two sessions were release/, { sessions: buildSessions(2, { weekIndex: 3 }) }],
    [/closed while you ease off/, { painLogs: [buildPainLog({ pain: 6 })] }],
    [
      /closed until Mon 1 Mar/,
      { screenings: [buildScreening(), buildScreening({ goal: 'painTension', screenedAt: NOW })] },
    ],
  ])('is blocked with the message %s', async (expectedMessage, overrides) => {
    await renderProgram({ ...history, ...overrides });

    await pressButton(/^Gentle squeezes/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('has no override while it is blocked', async () => {
    await renderProgram({ ...history, painLogs: [buildPainLog({ pain: 6 })] });

    await pressButton(/^Gentle squeezes/);

    expect(queryButton('Start my pick anyway')).toBeNull();
  });
});
