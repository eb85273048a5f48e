import { EventEmitter } from 'node:events';

import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { callStateModule } from '../../../modules/call-state';
import { advanceTime, installSystemEventFakes, suspendApp } from '../../../test/system';
import { createCallState } from './callState';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('../../../modules/call-state', () => ({ callStateModule: { addListener: jest.fn() } }));

const INTERRUPTION_TYPES = { ended: 0, began: 1 };

const nativeEvents = new EventEmitter();
const listener = jest.fn();
const recordError = jest.fn();
let subscription: { remove(): void };

async function attachListener() {
  subscription = createCallState({ recordError }).addCallListener(listener);
  await advanceTime(0);
}

function emitInterruption(type: keyof typeof INTERRUPTION_TYPES) {
  nativeEvents.emit('onAudioInterruption', { interruptionType: INTERRUPTION_TYPES[type] });
}

beforeEach(() => {
  jest.clearAllMocks();
  installSystemEventFakes();
  jest.mocked(callStateModule).addListener.mockImplementation((eventName, eventListener) => {
    nativeEvents.on(eventName, eventListener);
    return { remove: () => void nativeEvents.off(eventName, eventListener) };
  });
});

afterEach(() => subscription.remove());

it('reports the start of an interruption', async () => {
  await attachListener();

  emitInterruption('began');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores the end of an interruption', async () => {
  await attachListener();

  emitInterruption('ended');

  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after removal', async () => {
  await attachListener();

  subscription.remove();
  emitInterruption('began');

  expect(listener).not.toHaveBeenCalled();
});

it('activates the audio session without a player', async () => {
  await attachListener();

  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(true);
});

it('selects the audio mode that mixes with other apps', async () => {
  await attachListener();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

it('does not activate the audio session if setting its mode fails', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('setCategory failed'));

  await attachListener();

  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

it('reactivates the audio session on return to the foreground', async () => {
  await attachListener();

  await suspendApp(1000);

  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual([[true], [true]]);
});

it('leaves the audio session unchanged after removal', async () => {
  await attachListener();

  subscription.remove();
  await suspendApp(1000);

  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual([[true]]);
});

it('records a failed activation', async () => {
  const error = new Error('setActive failed');
  jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(error);

  await attachListener();

  expect(recordError).toHaveBeenCalledWith('audio_failed', error);
});
