import { callStateModule } from '../../../modules/call-state';
import { createCallState } from './callState';

jest.mock('expo-audio', () => ({}));
jest.mock('../../../modules/call-state', () => ({ callStateModule: { getAudioMode: jest.fn() } }));

const AUDIO_MODES = { invalid: -2, normal: 0, ringtone: 1, inCall: 2, inCommunication: 3 };
const MAX_DETECTION_DELAY_MS = 500;

type AudioMode = keyof typeof AUDIO_MODES;

const nativeModule = jest.mocked(callStateModule);

async function attachListener(initialMode: AudioMode = 'normal') {
  const listener = jest.fn();
  const recordError = jest.fn();
  nativeModule.getAudioMode.mockReset().mockResolvedValue(AUDIO_MODES[initialMode]);
  const subscription = createCallState({ recordError }).addCallListener(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, recordError, subscription };
}

async function setAudioModes(...modes: AudioMode[]) {
  for (const mode of modes) {
    nativeModule.getAudioMode.mockResolvedValue(AUDIO_MODES[mode]);
    await jest.advanceTimersByTimeAsync(MAX_DETECTION_DELAY_MS);
  }
}

it.each<AudioMode>(['ringtone', 'inCall', 'inCommunication'])('reports mode %s', async (mode) => {
  const { listener } = await attachListener();

  await setAudioModes(mode);

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each<AudioMode>(['normal', 'invalid'])('ignores mode %s after a call', async (mode) => {
  const { listener } = await attachListener('inCall');

  await setAudioModes(mode);

  expect(listener).not.toHaveBeenCalled();
});

it('reports continued ringing once', async () => {
  const { listener } = await attachListener();

  await setAudioModes('ringtone', 'ringtone', 'ringtone');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a second call', async () => {
  const { listener } = await attachListener();

  await setAudioModes('ringtone', 'normal', 'ringtone');

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores a call that started before the listener was added', async () => {
  const { listener } = await attachListener('inCommunication');

  await setAudioModes('inCommunication');

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a reading that resolves after removal', async () => {
  const { listener, subscription } = await attachListener();
  nativeModule.getAudioMode.mockResolvedValue(AUDIO_MODES.ringtone);
  jest.advanceTimersByTime(MAX_DETECTION_DELAY_MS);

  subscription.remove();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).not.toHaveBeenCalled();
});

it('stops polling after removal', async () => {
  const { subscription } = await attachListener();

  subscription.remove();
  await jest.advanceTimersByTimeAsync(MAX_DETECTION_DELAY_MS);

  expect(jest.getTimerCount()).toBe(0);
});

it('records a persistent native failure once', async () => {
  const { recordError } = await attachListener();
  const error = new Error('React context lost');

  nativeModule.getAudioMode.mockRejectedValue(error);
  await jest.advanceTimersByTimeAsync(10 * MAX_DETECTION_DELAY_MS);

  expect(recordError.mock.calls).toEqual([['audio_failed', error]]);
});
