import {
  type HistoryEntry,
  MAX_EFFORT,
  MAX_PAIN_SCORE,
  type PainLog,
  type Session,
} from '@plinth/domain';

import { Button, Card, DetailRow, Text } from '../../../components/ui';
import { PAIN_FLAG_LABELS } from '../../../lib/format/labels';
import { formatDuration } from '../../../lib/format/numbers';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { describeSession } from '../entryText';
import type { DeletionTarget } from './DeleteConfirmation';

interface EntryDetailProps {
  entry: HistoryEntry;
  onDelete: (target: DeletionTarget) => void;
}

function SessionCard({ session }: { session: Session }) {
  return (
    <Card>
      <DetailRow label="Session" value={describeSession(session)} />
      <DetailRow label="Planned" value={formatDuration(session.plannedSeconds)} />
      <DetailRow label="Program week" value={String(session.weekIndex)} />
      {session.longestHoldSec > 0 && (
        <DetailRow label="Longest hold" value={formatDuration(session.longestHoldSec)} />
      )}
    </Card>
  );
}

function PainLogCard({ painLog, onDelete }: { painLog: PainLog; onDelete: () => void }) {
  const { pain, flags, effort, note } = painLog;
  return (
    <Card>
      <DetailRow label="Pain" value={`${pain} of ${MAX_PAIN_SCORE}`} />
      {flags.length > 0 && (
        <DetailRow label="Noticed" value={flags.map((flag) => PAIN_FLAG_LABELS[flag]).join(', ')} />
      )}
      {effort !== null && <DetailRow label="Effort" value={`${effort} of ${MAX_EFFORT}`} />}
      {note !== '' && <Text>{note}</Text>}
      <Button label="Delete pain log" variant="secondary" onPress={onDelete} />
    </Card>
  );
}

export function EntryDetail({ entry, onDelete }: EntryDetailProps) {
  const { session, painLogs, localDate, timestamp } = entry;
  const { formatFullDate, formatTime } = useDateFormatter();
  return (
    <>
      <Text color="secondary">
        {formatFullDate(localDate)}, {formatTime(timestamp)}
      </Text>
      {session && <SessionCard session={session} />}
      {painLogs.map((painLog) => (
        <PainLogCard
          key={painLog.id}
          painLog={painLog}
          onDelete={() => onDelete({ type: 'painLog', id: painLog.id })}
        />
      ))}
      {session && (
        <Button
          label="Delete session"
          variant="destructive"
          onPress={() => onDelete({ type: 'session', id: session.id })}
        />
      )}
    </>
  );
}
