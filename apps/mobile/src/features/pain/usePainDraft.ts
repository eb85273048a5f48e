import { type PainLog, toLocalDate } from '@plinth/domain';
import { useEffect, useState } from 'react';

import { useAppStateListener } from '../../lib/hooks/useAppStateListener';
import { useServices } from '../../lib/services';
import { useHistoryStore, usePendingCheckStore } from '../../state';

export type PainDraft = Pick<PainLog, 'flags' | 'effort' | 'note'> & { pain: number | null };

/** Holds the answers of one pain log, and keeps a report of pain if the app is closed before Save. */
export function usePainDraft(sessionId: string | null, hasStoppedForPain: boolean) {
  const { createId, crashLogger } = useServices();
  const { history, savePainLog, deletePainLog } = useHistoryStore();
  const { setPendingCheck, clearPendingCheck } = usePendingCheckStore();
  const [id] = useState(createId);
  const [edits, setEdits] = useState<Partial<PainDraft>>({});
  const draft: PainDraft = {
    pain: null,
    flags: hasStoppedForPain ? ['pain'] : [],
    effort: null,
    note: '',
    ...edits,
  };
  const storedLog = history.painLogs.findLast((painLog) => painLog.id === id);
  const recordError = (error: unknown) => crashLogger.recordError('storage_failed', error);

  async function saveDraft(pain: number): Promise<PainLog> {
    const loggedAt = storedLog?.loggedAt ?? Date.now();
    const localDate = toLocalDate(loggedAt);
    const painLog = { ...draft, id, sessionId, loggedAt, localDate, pain, note: draft.note.trim() };
    await savePainLog(painLog);
    clearPendingCheck();
    return painLog;
  }

  function discardDraft() {
    clearPendingCheck();
    if (storedLog) deletePainLog(id).catch(recordError);
  }

  useEffect(() => {
    if (hasStoppedForPain) setPendingCheck(sessionId);
  }, [hasStoppedForPain, sessionId, setPendingCheck]);

  // The user may leave to call his doctor, as the care card advises, and not come back.
  useAppStateListener((isActive) => {
    if (!isActive && draft.pain !== null) saveDraft(draft.pain).catch(recordError);
  });

  return {
    draft,
    hasEdits: Object.keys(edits).length > 0,
    updateDraft: (changes: Partial<PainDraft>) =>
      setEdits((current) => ({ ...current, ...changes })),
    saveDraft,
    discardDraft,
  };
}
