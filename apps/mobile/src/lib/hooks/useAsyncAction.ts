import { useRef, useState } from 'react';

import { useServices } from '../services';
import type { ErrorCode } from '../services/crashLogger';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Ignored while an earlier call is pending, so a double tap runs the action once. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
  hasFailed: boolean;
}

/** Tracks the status of `action` for a screen, and records a rejection under `errorCode`. */
export function useAsyncAction<Arguments extends unknown[]>(
  errorCode: ErrorCode,
  action: (...actionArguments: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  const { crashLogger } = useServices();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isRunning = useRef(false);

  function run(...actionArguments: Arguments) {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('pending');
    action(...actionArguments)
      .then(() => setStatus('idle'))
      .catch((error: unknown) => {
        crashLogger.recordError(errorCode, error);
        setStatus('failed');
      })
      .finally(() => {
        isRunning.current = false;
      });
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
