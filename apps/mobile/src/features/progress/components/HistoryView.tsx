import { type HistoryEntry, listHistoryEntries } from '@plinth/domain';
import { useState } from 'react';

import { Sheet } from '../../../components/ui';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { useHistoryStore } from '../../../state';
import { getEntryTitle } from '../entryText';
import { DeleteConfirmation, type DeletionTarget } from './DeleteConfirmation';
import { EntryDetail } from './EntryDetail';
import { HistoryRow } from './HistoryRow';
import { EmptyProgress, ProgressList } from './ProgressList';

const PAGE_SIZE = 100;
const DELETION_TITLES = { session: 'Delete this session?', painLog: 'Delete this pain log?' };

type SheetContent = { type: 'detail'; entry: HistoryEntry } | DeletionTarget;

export function HistoryView() {
  const { history } = useHistoryStore();
  const dates = useDateFormatter();
  const [sheet, setSheet] = useState<SheetContent | null>(null);
  const [maxEntryCount, setMaxEntryCount] = useState(PAGE_SIZE);
  const entries = listHistoryEntries(history, maxEntryCount);
  const closeSheet = () => setSheet(null);

  if (entries.length === 0) return <EmptyProgress />;
  return (
    <>
      <ProgressList
        items={entries}
        onEndReached={() => setMaxEntryCount(entries.length + PAGE_SIZE)}
        getKey={(entry) => entry.id}
        renderRow={(entry) => (
          <HistoryRow
            entry={entry}
            dates={dates}
            onOpen={() => setSheet({ type: 'detail', entry })}
            onDelete={() => setSheet({ type: entry.session ? 'session' : 'painLog', id: entry.id })}
          />
        )}
      />
      {sheet && (
        <Sheet
          title={sheet.type === 'detail' ? getEntryTitle(sheet.entry) : DELETION_TITLES[sheet.type]}
          onClose={closeSheet}
        >
          {sheet.type === 'detail' ? (
            <EntryDetail entry={sheet.entry} onDelete={setSheet} />
          ) : (
            <DeleteConfirmation target={sheet} onClose={closeSheet} />
          )}
        </Sheet>
      )}
    </>
  );
}
