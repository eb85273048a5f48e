import { isEasingOff, removePainLog, removeSession } from '@plinth/domain';

import { Button, ErrorMessage, Text } from '../../../components/ui';
import { useAsyncAction } from '../../../lib/hooks/useAsyncAction';
import { useNow } from '../../../lib/hooks/useNow';
import { useHistoryStore } from '../../../state';

export interface DeletionTarget {
  type: 'session' | 'painLog';
  id: string;
}

interface DeleteConfirmationProps {
  target: DeletionTarget;
  onClose: () => void;
}

export function DeleteConfirmation({ target, onClose }: DeleteConfirmationProps) {
  const now = useNow();
  const { history, deleteSession, deletePainLog } = useHistoryStore();
  const isSession = target.type === 'session';
  const remainingHistory = isSession
    ? removeSession(history, target.id)
    : removePainLog(history, target.id);
  const endsEaseOff = isEasingOff(history, now) && !isEasingOff(remainingHistory, now);
  const deletion = useAsyncAction('storage_failed', async () => {
    await (isSession ? deleteSession(target.id) : deletePainLog(target.id));
    onClose();
  });

  return (
    <>
      <Text>{isSession && 'Any pain logged with it is deleted too. '}This can’t be undone.</Text>
      {endsEaseOff && (
        <Text color="danger">
          You are easing off because of this entry, and deleting it ends that. Delete it only if it
          was a mistake.
        </Text>
      )}
      {deletion.hasFailed && <ErrorMessage message="Nothing was deleted. Please try again." />}
      <Button
        label="Delete"
        variant="destructive"
        isLoading={deletion.isPending}
        onPress={deletion.run}
      />
      <Button label="Keep it" variant="inverse" onPress={onClose} />
    </>
  );
}
