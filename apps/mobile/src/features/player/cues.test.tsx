import { MINUTE_MS } from '@plinth/domain';
import { buildHistory } from '@plinth/domain/test';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { endSessionEarly, playToEnd, startSession } from '../../../test/flows';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import { advanceSeconds, setAppState, suspendApp } from '../../../test/system';
import type { TestServices } from '../../../test/testServices';
import { pressButton, queryHeading, toggleSwitch } from '../../../test/user';

async function renderRunningSession(options: RenderAppOptions = {}) {
  const { services } = await renderApp({ history: buildHistory(), ...options });
  await startSession();
  return services;
}

const listPlayedCues = ({ audio }: TestServices) => audio.playSound.mock.calls.map(([cue]) => cue);

describe('cues', () => {
  it('sound once at the start of each phase', async () => {
    const services = await renderRunningSession();

    await advanceSeconds(36);

    const breathCues = ['breatheIn', 'breatheOut'];
    expect(listPlayedCues(services)).toEqual([
      ...breathCues,
      ...breathCues,
      ...breathCues,
      'squeeze',
      'release',
      'rest',
    ]);
  });

  it('mark the end of the session', async () => {
    const services = await renderRunningSession();

    await playToEnd();

    expect(listPlayedCues(services).at(-1)).toBe('end');
  });

  it('use the cue volume', async () => {
    const { audio } = await renderRunningSession({ settings: { volume: 0.2 } });

    expect(audio.playSound).toHaveBeenCalledWith('breatheIn', 0.2);
  });

  it('play no sound when sound is off', async () => {
    const services = await renderRunningSession({ settings: { sound: false } });

    expect(listPlayedCues(services)).toEqual([]);
  });

  it('fire no pulse when haptics are off', async () => {
    const { haptics } = await renderRunningSession({ settings: { haptics: false } });

    await advanceSeconds(5);

    expect(haptics.playPulse).not.toHaveBeenCalled();
  });

  it('stop sounding once discreet mode is switched on', async () => {
    const services = await renderRunningSession();

    await toggleSwitch('Discreet mode');
    await advanceSeconds(20);

    expect(listPlayedCues(services)).toEqual(['breatheIn']);
  });

  it('stop a haptic pattern on pause', async () => {
    const { haptics } = await renderRunningSession();

    await pressButton('Pause');
    await advanceSeconds(5);

    expect(haptics.playPulse).toHaveBeenCalledTimes(1);
  });

  it('are announced to screen readers once for each phase', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await renderRunningSession();

    await advanceSeconds(9);

    expect(announce.mock.calls.map(([message]) => message.split('.')[0])).toEqual([
      'Get ready',
      'Breathe in',
      'Breathe out',
    ]);
  });

  it('resume with the next phase after the sounds failed to load', async () => {
    const error = new Error('Audio session unavailable');
    const services = await renderRunningSession({
      configureServices: ({ audio }) =>
        audio.loadCueSounds.mockRejectedValueOnce(error).mockRejectedValueOnce(error),
    });

    await advanceSeconds(4);

    expect(listPlayedCues(services)).toEqual(['breatheOut']);
  });

  it.each<[string, (services: TestServices) => void]>([
    ['loading sounds', ({ audio }) => audio.loadCueSounds.mockRejectedValue(new Error('load'))],
    ['playing a sound', ({ audio }) => audio.playSound.mockRejectedValue(new Error('play'))],
    ['a haptic pulse', ({ haptics }) => haptics.playPulse.mockRejectedValue(new Error('pulse'))],
  ])('do not stop the session when %s fails', async (_description, configureServices) => {
    await renderRunningSession({ configureServices });

    await advanceSeconds(30);

    expect(queryHeading('Squeeze')).toBeVisible();
  });
});

describe('interruptions', () => {
  it.each(['background', 'inactive'] as const)(
    'pause the session in app state %s',
    async (appState) => {
      await renderRunningSession();

      await setAppState(appState);

      expect(queryHeading('Paused')).toBeVisible();
    },
  );

  it('pause the session on a call', async () => {
    const { callState } = await renderRunningSession();

    await act(async () => callState.receiveCall());

    expect(queryHeading('Paused')).toBeVisible();
  });

  it('leave the session paused after 10 minutes away', async () => {
    await renderRunningSession();

    await suspendApp(10 * MINUTE_MS);

    expect(queryHeading('Paused')).toBeVisible();
  });

  it('repeat only the current cue on resume', async () => {
    const services = await renderRunningSession();
    await advanceSeconds(5);
    await suspendApp(MINUTE_MS);

    await pressButton('Resume');

    expect(listPlayedCues(services)).toEqual(['breatheIn', 'breatheOut', 'breatheOut']);
  });

  it('release the audio players in the background', async () => {
    const { audio } = await renderRunningSession();

    await setAppState('background');

    expect(audio.releasePlayers).toHaveBeenCalledTimes(1);
  });
});

describe('the keep-awake lock', () => {
  it('is held while the session runs', async () => {
    const { keepAwake } = await renderRunningSession();

    expect(keepAwake.isLocked).toBe(true);
  });

  it('is released when the session ends', async () => {
    const { keepAwake } = await renderRunningSession();

    await endSessionEarly();

    expect(keepAwake.isLocked).toBe(false);
  });
});
