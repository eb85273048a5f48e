/** Drives what the operating system controls: time, the app's state and the Back button. */
import { EventEmitter } from 'node:events';

import { SECOND_MS } from '@plinth/domain';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

const appStateEvents = new EventEmitter().setMaxListeners(0);

export function installSystemEventFakes(): void {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    appStateEvents.on(eventName, listener);
    return { remove: () => void appStateEvents.off(eventName, listener) };
  });
}

/** Advances both clocks, and runs the timers and promises that become due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export function advanceSeconds(seconds: number): Promise<void> {
  return advanceTime(seconds * SECOND_MS);
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  await act(async () => appStateEvents.emit('change', appState));
  await advanceTime(0);
}

/** Backgrounds the app while the phone sleeps: the wall clock moves, the monotonic clock does not. */
export async function suspendApp(durationMs: number): Promise<void> {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

export async function blurAndroidWindow(): Promise<void> {
  await act(async () => appStateEvents.emit('blur'));
}

export async function pressAndroidBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}
