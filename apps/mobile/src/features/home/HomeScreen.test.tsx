import { DAY_MS, HOUR_MS, type PracticeHistory } from '@plinth/domain';
import {
  buildCheck,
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
import { REVEALING_WORDS } from '../../../test/revealingWords';
import { advanceTime, suspendApp } from '../../../test/system';
import {
  getExposedText,
  openTab,
  pressButton,
  queryButton,
  queryHeading,
} from '../../../test/user';

const STOP_SCREENING = buildScreening({ hasBleedingOrFever: true, screenedAt: NOW });

const renderHome = (history: Partial<PracticeHistory> = {}) =>
  renderApp({ history: buildHistory(history) });

function buildCheckedSessions(daysAgo: number) {
  const sessions = buildSessions(3, { startedAt: getTimeDaysAgo(daysAgo) });
  return { sessions, painLogs: sessions.map((session) => buildCheck(session)) };
}

const listPlannedSessions = () => getExposedText().match(/^.*(?=, Still to do$)/gm);

describe('the plan for today', () => {
  it('lists the next two templates', async () => {
    await renderHome();

    expect(listPlannedSessions()).toEqual(['First holds', 'Squeeze and soften']);
  });

  it('lists only release templates while easing off', async () => {
    await renderHome({ painLogs: [buildPainLog({ pain: 6 })] });

    expect(listPlannedSessions()).toEqual(['Slow breaths', 'Slow breaths']);
  });

  it('labels the ring with its dates', async () => {
    await renderHome();

    expect(screen.getByText('14 Feb – 20 Feb')).toBeVisible();
  });

  it('is done after two sessions', async () => {
    await renderHome({ sessions: buildSessions(2) });

    expect(queryHeading('Done for today')).toBeVisible();
  });

  it('still allows a third session', async () => {
    await renderHome({ sessions: buildSessions(2) });

    await pressButton('Start another');

    expect(queryHeading('Get ready')).toBeVisible();
  });

  it.each([
    ['at midnight', () => advanceTime(12 * HOUR_MS)],
    ['on foreground the next day', () => suspendApp(DAY_MS)],
  ])('starts again %s', async (_description, passTime) => {
    await renderHome({ sessions: buildSessions(2) });

    await passTime();

    expect(listPlannedSessions()).toEqual(['Slow breaths', 'First holds']);
  });

  it('starts a release session with one tap', async () => {
    await renderHome();

    await pressButton(/^Release session instead/);

    expect(getExposedText()).toMatch(/Slow breaths.*Get ready/s);
  });

  it('continues after week 8 is completed', async () => {
    const sessions = buildSessions(8, { weekIndex: 8, startedAt: getTimeDaysAgo(1) });
    await renderApp({ history: buildHistory({ sessions }), entitlement: buildEntitlement() });

    expect(getExposedText()).toMatch(/All 8 weeks done.*Lift and lower/s);
  });
});

describe('the ease-off notice', () => {
  it.each<[string, Partial<PracticeHistory>]>([
    ['until Mon 22 Feb\nYou logged pain of 7 today', { painLogs: [buildPainLog({ pain: 7 })] }],
    [
      'until tomorrow\nYou logged burning today',
      { painLogs: [buildPainLog({ flags: ['burning'] })] },
    ],
    [
      'until 13:00 today\nYou logged bleeding on Mon 8 Feb',
      { painLogs: [buildPainLog({ flags: ['bleeding'], loggedAt: getTimeDaysAgo(7) + HOUR_MS })] },
    ],
    [
      'until Sun 21 Feb\nYou reported bleeding or a fever',
      { screenings: [buildScreening({ hasBleedingOrFever: true })] },
    ],
  ])('says %j', async (expectedText, history) => {
    await renderHome(history);

    expect(getExposedText()).toContain(`Easing off ${expectedText}`);
  });

  it('gives way to the plan when the ease-off ends', async () => {
    await renderHome({ painLogs: [buildPainLog({ pain: 7 })] });

    await suspendApp(7 * DAY_MS);

    expect(queryHeading('First holds')).toBeVisible();
  });

  it('keeps the urgent signs reachable', async () => {
    await renderHome({ painLogs: [buildPainLog({ pain: 7, loggedAt: getTimeDaysAgo(6) })] });

    await pressButton('When to get help now');

    expect(screen.getByText('You can’t pass urine')).toBeOnTheScreen();
  });

  it('offers a retake for recurring pain', async () => {
    await renderHome({ painLogs: [buildPainLog({ pain: 4 }), buildPainLog({ pain: 5 })] });

    await pressButton('Retake screening');

    expect(queryHeading('What brings you here?')).toBeVisible();
  });
});

describe('on the day of a stop card', () => {
  it('shows the card', async () => {
    await renderHome({ screenings: [STOP_SCREENING] });

    expect(queryHeading('See a professional before you practise')).toBeVisible();
  });

  it('offers no session', async () => {
    await renderHome({ screenings: [STOP_SCREENING] });

    expect(queryButton(/^Start|session/)).toBeNull();
  });

  it('keeps sessions available in Program', async () => {
    await renderHome({ screenings: [STOP_SCREENING] });
    await openTab('Program');

    await pressButton(/^Slow breaths/);

    expect(queryHeading('Get ready')).toBeVisible();
  });
});

describe('the clearance note', () => {
  const screenings = [buildScreening({ weeksSinceSurgery: 5, screenedAt: NOW })];

  it('shows 5 weeks after surgery', async () => {
    await renderHome({ screenings });

    expect(queryHeading('Follow your clinician’s clearance')).toBeVisible();
  });

  it('disappears at 6 weeks', async () => {
    await renderHome({ screenings });

    await suspendApp(7 * DAY_MS);

    expect(queryHeading('Follow your clinician’s clearance')).toBeNull();
  });
});

describe('the hold target notice', () => {
  it.each([
    [1, 'Your holds are now 4 seconds'],
    [15, 'Your holds are back to 3 seconds'],
  ])('%i days after the third checked session says %j', async (daysAgo, expectedTitle) => {
    await renderHome(buildCheckedSessions(daysAgo));

    expect(queryHeading(expectedTitle)).toBeVisible();
  });

  it('is hidden while easing off', async () => {
    const { sessions, painLogs } = buildCheckedSessions(1);

    await renderHome({ sessions, painLogs: [...painLogs, buildPainLog({ pain: 6 })] });

    expect(queryHeading(/^Your holds/)).toBeNull();
  });
});

describe('in discreet mode', () => {
  const easingOff = { sessions: buildSessions(1), painLogs: [buildPainLog({ pain: 8 })] };
  const renderDiscreetHome = (history: Partial<PracticeHistory>) =>
    renderApp({ history: buildHistory(history), settings: { discreet: true } });

  it.each<[string, Partial<PracticeHistory>]>([
    ['on a first day', {}],
    ['while easing off', easingOff],
    ['with a stop card', { screenings: [STOP_SCREENING] }],
    ['after surgery', { screenings: [buildScreening({ weeksSinceSurgery: 1 })] }],
    ['on releaseFirst', { screenings: [buildScreening({ goal: 'painTension' })] }],
    ['after a hold target change', buildCheckedSessions(1)],
    ['with week 2 earned', { sessions: buildSessions(8) }],
  ])('exposes only neutral text %s', async (_description, history) => {
    await renderDiscreetHome(history);

    expect(getExposedText()).not.toMatch(REVEALING_WORDS);
  });

  it('shows the notices once the neutral row is pressed', async () => {
    await renderDiscreetHome(easingOff);

    await pressButton(/^Read before you start/);

    expect(queryHeading('See a healthcare professional')).toBeVisible();
  });

  it('hides the notices again after the app was in the background', async () => {
    await renderDiscreetHome(easingOff);
    await pressButton(/^Read before you start/);

    await suspendApp(HOUR_MS);

    expect(getExposedText()).not.toMatch(REVEALING_WORDS);
  });
});
