import type { Lesson } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button, ErrorMessage, Icon, Text } from '../../../components/ui';
import { useAsyncAction } from '../../../lib/hooks/useAsyncAction';
import { useLessonStore } from '../../../state';

const READ_STATUS = 'Marked as read';

interface ReadControlsProps {
  lessonId: string;
  nextLesson: Lesson | null;
  onOpenLesson: (lesson: Lesson) => void;
  onOpenList: () => void;
}

export function ReadControls({
  lessonId,
  nextLesson,
  onOpenLesson,
  onOpenList,
}: ReadControlsProps) {
  const { readLessonIds, markLessonRead, markLessonUnread } = useLessonStore();
  const isRead = readLessonIds.includes(lessonId);
  const readToggle = useAsyncAction('storage_failed', async () => {
    await (isRead ? markLessonUnread(lessonId) : markLessonRead(lessonId));
    AccessibilityInfo.announceForAccessibility(isRead ? 'Marked as unread' : READ_STATUS);
  });

  return (
    <View style={styles.controls}>
      {readToggle.hasFailed && <ErrorMessage />}
      {isRead ? (
        <>
          <View style={styles.status}>
            <Icon name="checkmark-circle" />
            <Text variant="bodyStrong" style={styles.statusText}>
              {READ_STATUS}
            </Text>
            <Button
              label="Undo"
              accessibilityLabel="Undo mark as read"
              icon="arrow-undo-outline"
              variant="secondary"
              onPress={readToggle.run}
            />
          </View>
          {nextLesson ? (
            <Button label={`Next: ${nextLesson.title}`} onPress={() => onOpenLesson(nextLesson)} />
          ) : (
            <Button label="Back to lessons" onPress={onOpenList} />
          )}
        </>
      ) : (
        <Button label="Mark as read" isLoading={readToggle.isPending} onPress={readToggle.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, marginTop: spacing.md },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  statusText: { flexGrow: 1, flexBasis: 130 },
});
