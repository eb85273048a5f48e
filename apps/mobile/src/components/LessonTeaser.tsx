import { getNextLesson, getReadingList, getReadingMinutes, LESSONS } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../lib/hooks/useNow';
import { useHistoryStore, useLessonStore, useSettingsStore } from '../state';
import { Card, Icon, ListRow, Text, Touchable } from './ui';

export function LessonTeaser() {
  const navigation = useNavigation();
  const now = useNow();
  const { history } = useHistoryStore();
  const { readLessonIds } = useLessonStore();
  const isDiscreet = useSettingsStore().settings.discreet;
  const lesson = getNextLesson(getReadingList(history, now), readLessonIds);

  if (!lesson) {
    const hasReadAll = LESSONS.every(({ id }) => readLessonIds.includes(id));
    return (
      <ListRow
        icon="checkmark-done"
        title={hasReadAll ? 'All lessons read' : 'Suggested lessons read'}
        subtitle="Look back at any time"
        onPress={() => navigation.navigate('Tabs', { screen: 'Lessons' })}
      />
    );
  }

  const readingTime = `${getReadingMinutes(lesson)} min`;
  const title = isDiscreet ? 'A short read' : lesson.title;
  return (
    <Touchable
      aria-label={`Next lesson: ${title}, ${readingTime}`}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    >
      <Card surface={isDiscreet ? 'card' : 'inverse'} style={styles.card}>
        <View style={styles.labels}>
          <Text variant="eyebrow" color="secondary">
            Next lesson · {readingTime}
          </Text>
          <Text variant="title">{title}</Text>
          {!isDiscreet && <Text>{lesson.summary}</Text>}
        </View>
        <Icon name="arrow-forward" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
