import { type HistoryEntry, isPainSignal } from '@plinth/domain';
import { radii, spacing } from '@plinth/tokens';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card, Icon, type IconName, ListRow } from '../../../components/ui';
import type { DateFormatter } from '../../../lib/format/dates';
import { describePainLog, describeSession, getEntryTitle } from '../entryText';

interface HistoryRowProps {
  entry: HistoryEntry;
  dates: DateFormatter;
  onOpen: () => void;
  onDelete: () => void;
}

function getEntryIcon({ session }: HistoryEntry): IconName {
  if (!session) return 'pulse-outline';
  return session.status === 'completed' ? 'checkmark' : 'contrast-outline';
}

function renderDeleteIndicator() {
  return (
    <Card surface="danger" style={styles.deleteIndicator}>
      <Icon name="trash-outline" color="danger" />
    </Card>
  );
}

export function HistoryRow({ entry, dates, onOpen, onDelete }: HistoryRowProps) {
  const { session, painLogs, localDate, timestamp } = entry;
  const swipeableRef = useRef<SwipeableMethods>(null);

  const lines = [
    `${dates.formatFullDate(localDate)}, ${dates.formatTime(timestamp)}`,
    ...(session ? [describeSession(session)] : []),
    ...painLogs.filter((painLog) => !session || isPainSignal(painLog)).map(describePainLog),
  ];

  function finishSwipe() {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteIndicator}
      onSwipeableOpen={finishSwipe}
    >
      <ListRow
        icon={getEntryIcon(entry)}
        iconColor={session?.kind === 'release' ? 'release' : 'primary'}
        title={getEntryTitle(entry)}
        subtitle={lines.join('\n')}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={onDelete}
        onPress={onOpen}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  deleteIndicator: { justifyContent: 'center', marginLeft: spacing.sm, borderRadius: radii.row },
});
