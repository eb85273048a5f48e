import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { recordUnhandledRejections, scrubUncaughtErrors } from '../crash/globalHandlers';
import { scrubError } from '../crash/scrubError';
import type { CrashLogger } from '../services/crashLogger';

/** Sends uncaught errors and rejections to Crashlytics, and returns the logger for caught ones. */
export function startCrashReporting(): CrashLogger {
  // Installs the global handler of Crashlytics, so it must precede `scrubUncaughtErrors`.
  const crashlytics = getCrashlytics();
  const crashLogger: CrashLogger = {
    recordError: (code, error) => recordError(crashlytics, scrubError(code, error)),
  };
  scrubUncaughtErrors();
  recordUnhandledRejections(crashLogger);
  return crashLogger;
}
