import type { CrashLogger } from '../services/crashLogger';
import { scrubError } from './scrubError';

export interface RejectionTrackerOptions {
  allRejections: boolean;
  onUnhandled: (rejectionId: number, reason: unknown) => void;
}

// React Native's types declare this global without its methods.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: RejectionTrackerOptions): void;
};

/** Wraps the current global error handler, so that it receives scrubbed errors only. */
export function scrubUncaughtErrors(): void {
  const nextHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    nextHandler(scrubError('uncaught_error', error), isFatal),
  );
}

/**
 * React Native tracks rejections in debug builds only. Crashlytics tracks those of the `promise`
 * package, which Hermes does not use.
 */
export function recordUnhandledRejections(crashLogger: CrashLogger): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => crashLogger.recordError('unhandled_rejection', reason),
  });
}
