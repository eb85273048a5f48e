/** Runs the real JavaScript of React Native Firebase over fakes of its two native modules. */
import { inspect } from 'node:util';

import type * as ReactNative from 'react-native';

import type { RejectionTrackerOptions } from '../crash/globalHandlers';
import type * as CrashReporting from './crashReporting';

const NOTE = 'burning after cycling';

const VALUES_WITH_NOTE: [string, unknown][] = [
  ['a message', new Error(`CHECK constraint failed: ${NOTE}`)],
  ['a multi-line message', new Error(`Invalid note:\n${NOTE}\n    at ${NOTE} (today 9:30:00)`)],
  ['a cause', new Error('Insert failed', { cause: new Error(NOTE) })],
  ['an error name', Object.assign(new Error('Insert failed'), { name: NOTE })],
  ['a custom property', Object.assign(new Error('Insert failed'), { parameters: [NOTE] })],
  ['a thrown string', NOTE],
  ['a thrown object', { message: NOTE, stack: `    at ${NOTE} (native)`, toString: () => NOTE }],
];

interface NativeReport {
  message: string;
  frames: { fn: string }[];
}

function createNativeCrashlytics() {
  return {
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    logPromise: jest.fn(),
    setAttribute: jest.fn(),
    recordErrorPromise: jest.fn<void, [NativeReport]>(),
  };
}

/** Firebase installs its handlers once for each module registry, so each call resets it. */
function startWithNativeFakes() {
  jest.resetModules();
  const nativeCrashlytics = createNativeCrashlytics();
  const nativeModules: Record<string, object> = {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
    NativeRNFBTurboCrashlytics: nativeCrashlytics,
  };
  const { TurboModuleRegistry } = jest.requireActual<typeof ReactNative>('react-native');
  jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => nativeModules[name] ?? null);

  // React Native's handler raises a native crash with the message, which Crashlytics also reports.
  const reactNativeHandler = jest.fn();
  ErrorUtils.setGlobalHandler(reactNativeHandler);

  const enablePromiseRejectionTracker = jest.fn<void, [RejectionTrackerOptions]>();
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });

  const { startCrashReporting } = jest.requireActual<typeof CrashReporting>('./crashReporting');
  const crashLogger = startCrashReporting();
  const rejectionTracker = enablePromiseRejectionTracker.mock.lastCall?.[0];

  const errorSources = {
    storage_failed: (error: unknown) => crashLogger.recordError('storage_failed', error),
    uncaught_error: (error: unknown) => ErrorUtils.getGlobalHandler()(error, true),
    unhandled_rejection: (error: unknown) => rejectionTracker?.onUnhandled(0, error),
  };

  async function raiseError(code: keyof typeof errorSources, error: unknown) {
    errorSources[code](error);
    await jest.runAllTimersAsync();
    return nativeCrashlytics.recordErrorPromise.mock.lastCall?.[0];
  }

  function serializeNativeCalls(): string {
    const { logPromise, setAttribute, recordErrorPromise } = nativeCrashlytics;
    const nativeFunctions = [logPromise, setAttribute, recordErrorPromise, reactNativeHandler];
    const calls = nativeFunctions.map(({ mock }): unknown => mock.calls);
    return inspect(calls, { depth: null, showHidden: true });
  }

  return { raiseError, serializeNativeCalls, reactNativeHandler, rejectionTracker };
}

describe.each(['storage_failed', 'uncaught_error', 'unhandled_rejection'] as const)(
  '%s',
  (code) => {
    it.each(VALUES_WITH_NOTE)('reports the code in place of %s', async (_source, value) => {
      const { raiseError } = startWithNativeFakes();

      const report = await raiseError(code, value);

      expect(report?.message).toBe(code);
    });

    it.each(VALUES_WITH_NOTE)('passes no note in %s to native code', async (_source, value) => {
      const { raiseError, serializeNativeCalls } = startWithNativeFakes();

      await raiseError(code, value);

      expect(serializeNativeCalls()).not.toContain(NOTE);
    });

    it('reports the frames of the original error', async () => {
      const { raiseError } = startWithNativeFakes();
      const error = new Error(NOTE);
      error.stack = `Error: ${NOTE}\n    at insertPainLog (address at index.android.bundle:1:48213)`;

      const report = await raiseError(code, error);

      expect(report?.frames).toMatchObject([{ fn: 'insertPainLog', line: 1, col: 48213 }]);
    });
  },
);

it('passes a fatal error on to React Native as fatal', async () => {
  const { raiseError, reactNativeHandler } = startWithNativeFakes();

  await raiseError('uncaught_error', new Error(NOTE));

  expect(reactNativeHandler).toHaveBeenCalledWith(new Error('uncaught_error'), true);
});

it('tracks rejections of every error type', () => {
  const { rejectionTracker } = startWithNativeFakes();

  expect(rejectionTracker?.allRejections).toBe(true);
});
