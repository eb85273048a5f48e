import { createStore } from 'zustand';

import type { Services } from '../lib/services';

/** Holds the session's id, or an empty string if the user stopped something that was not saved. */
const PENDING_CHECK_FLAG = 'pendingCheckSessionId';

/** Remembers an "It hurts" until its check is answered, so that a restart reopens the check. */
export interface PendingCheckState {
  pendingCheck: { sessionId: string | null } | null;
  setPendingCheck: (sessionId: string | null) => void;
  clearPendingCheck: () => void;
}

export async function loadPendingCheckStore({ flagStorage, crashLogger }: Services) {
  const recordFlagError = (error: unknown) => crashLogger.recordError('storage_failed', error);
  const flag = await flagStorage.getItem(PENDING_CHECK_FLAG).catch(recordFlagError);

  return createStore<PendingCheckState>((set) => ({
    pendingCheck: typeof flag === 'string' ? { sessionId: flag || null } : null,
    setPendingCheck(sessionId) {
      set({ pendingCheck: { sessionId } });
      flagStorage.setItem(PENDING_CHECK_FLAG, sessionId ?? '').catch(recordFlagError);
    },
    clearPendingCheck() {
      set({ pendingCheck: null });
      flagStorage.removeItem(PENDING_CHECK_FLAG).catch(recordFlagError);
    },
  }));
}
