import { buildEntitlement, buildHistory, buildPainLog, buildSessions } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { answerScreening } from '../../../test/flows';
import { renderApp } from '../../../test/renderApp';
import { getExposedText, pressButton, pressDelayedButton, queryHeading } from '../../../test/user';

async function renderRetakeResult() {
  const history = buildHistory({ sessions: buildSessions(1, { weekIndex: 5 }) });
  const app = await renderApp({ history, entitlement: buildEntitlement() });
  await pressButton('Settings');
  await pressButton(/^Retake screening/);
  await answerScreening({ painScore: 5 });
  return app;
}

describe('a retake in week 5', () => {
  it('says what changed', async () => {
    await renderRetakeResult();

    expect(getExposedText()).toMatch(
      /from Strengthen to Release first.*Pain right now: 5 out of 10 \(was 0 out of 10\)/s,
    );
  });

  it('keeps the earned week', async () => {
    await renderRetakeResult();

    await pressDelayedButton('Save and continue');

    expect(screen.getByText('Week 5 of 8 · Release first')).toBeVisible();
  });

  it('applies the new track to the next session', async () => {
    await renderRetakeResult();

    await pressDelayedButton('Save and continue');

    expect(queryHeading('Seated release')).toBeVisible();
  });

  it('keeps the earlier screening', async () => {
    const { database } = await renderRetakeResult();

    await pressDelayedButton('Save and continue');

    expect(database.selectRows('SELECT track FROM screening ORDER BY id')).toEqual([
      { track: 'strengthen' },
      { track: 'releaseFirst' },
    ]);
  });

  it('changes nothing when it is cancelled', async () => {
    await renderRetakeResult();

    await pressButton('Cancel');

    expect(screen.getByText('You are on Strengthen')).toBeVisible();
  });
});

describe('a retake that gives strengthen while easing off', () => {
  it.each([
    ['says that only release work is suggested', /^You are still easing off/],
    ['names the flare-up lesson rather than a squeeze lesson', 'Read first: Pain and flare-ups'],
  ])('%s', async (_description, expectedText) => {
    await renderApp({
      history: buildHistory({ painLogs: [buildPainLog({ pain: 4 }), buildPainLog({ pain: 5 })] }),
    });
    await pressButton('Retake screening');

    await answerScreening();

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
