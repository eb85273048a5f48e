import { expandPhases, getTemplate, LEAD_IN_SECONDS, MINUTE_MS } from '@plinth/domain';
import { buildHistory } from '@plinth/domain/test';
import { screen } from '@testing-library/react-native';

import { playToEnd, savePainScore, startSession } from '../flows';
import { renderApp } from '../renderApp';
import { REVEALING_WORDS } from '../revealingWords';
import { advanceSeconds, suspendApp } from '../system';
import { getExposedText, openTab, pressButton, pressDelayedButton, queryHeading } from '../user';

describe('AC3 pain 7 after a session shows the care card and recommends release', () => {
  async function renderAfterPain() {
    await renderApp({ history: buildHistory() });
    await startSession();
    await playToEnd();
    await savePainScore(7);
  }

  it('opens the care card with the urgent signs', async () => {
    await renderAfterPain();

    expect(getExposedText()).toMatch(/See a healthcare professional.*You can’t pass urine/s);
  });

  it('recommends a release template next', async () => {
    await renderAfterPain();

    await pressButton('I understand');

    expect(queryHeading('Slow breaths')).toBeVisible();
  });
});

describe('AC6 eleven minutes in the background saves a partial session', () => {
  async function renderAfterAbsence() {
    const app = await renderApp({ history: buildHistory() });
    await startSession();
    await advanceSeconds(20);
    await suspendApp(11 * MINUTE_MS);
    return app;
  }

  it('saves the session as partial', async () => {
    const { database } = await renderAfterAbsence();

    expect(database.selectRows('SELECT status, practised_seconds FROM session')).toEqual([
      { status: 'partial', practised_seconds: 20 },
    ]);
  });

  it('counts it as 0.5 in adherence', async () => {
    await renderAfterAbsence();
    await pressDelayedButton('Skip this check');

    await openTab('Progress');
    await openTab('Adherence');

    expect(screen.getByLabelText('0.5 of 14 sessions: 4%')).toBeVisible();
  });
});

describe('AC7 a discreet session has no audio, haptics at each phase and neutral labels', () => {
  const phases = expandPhases(getTemplate('first-holds'), 3);
  const renderDiscreetApp = () =>
    renderApp({ history: buildHistory(), settings: { discreet: true } });

  it('plays no audio', async () => {
    const { services } = await renderDiscreetApp();

    await startSession();
    await playToEnd();

    expect(services.audio.playSound).not.toHaveBeenCalled();
  });

  it('fires a pulse at the exact start of each phase', async () => {
    const { services } = await renderDiscreetApp();
    const firstPhaseAt = Date.now() + LEAD_IN_SECONDS * 1000;
    const pulseSeconds: number[] = [];
    services.haptics.playPulse.mockImplementation(async () => {
      pulseSeconds.push((Date.now() - firstPhaseAt) / 1000);
    });
    const phaseStartSeconds = phases.map((_, index) =>
      phases.slice(0, index).reduce((sum, phase) => sum + phase.seconds, 0),
    );

    await startSession();
    await playToEnd();

    expect(pulseSeconds).toEqual(expect.arrayContaining(phaseStartSeconds));
  });

  it('exposes only neutral text in every phase', async () => {
    await renderDiscreetApp();
    await pressButton('Start');
    let exposedText = '';

    for (const seconds of [LEAD_IN_SECONDS, ...phases.map((phase) => phase.seconds)]) {
      exposedText += getExposedText();
      await advanceSeconds(seconds);
    }

    expect(exposedText).not.toMatch(REVEALING_WORDS);
  });

  it('labels a squeeze "Phase A"', async () => {
    await renderDiscreetApp();
    await startSession();

    await advanceSeconds(30);

    expect(queryHeading('Phase A')).toBeVisible();
  });
});
