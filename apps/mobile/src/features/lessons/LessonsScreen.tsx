import {
  getLessonNumber,
  getNextLesson,
  getReadingList,
  type Lesson,
  LESSONS,
} from '@plinth/domain';
import { colors } from '@plinth/tokens';

import { DiscreetContent } from '../../components/DiscreetContent';
import { LessonTeaser } from '../../components/LessonTeaser';
import { Header, ProgressBar, Screen, Section, Text } from '../../components/ui';
import { useNow } from '../../lib/hooks/useNow';
import { useHistoryStore, useLessonStore } from '../../state';
import { LessonRow } from './components/LessonRow';

export function LessonsScreen() {
  const now = useNow();
  const { history } = useHistoryStore();
  const { readLessonIds } = useLessonStore();
  const readingList = getReadingList(history, now);
  const { suggested, deferred } = readingList;
  const readCount = LESSONS.filter(({ id }) => readLessonIds.includes(id)).length;
  const hasNextLesson = getNextLesson(readingList, readLessonIds) !== null;

  function renderRow(lesson: Lesson) {
    return (
      <LessonRow
        key={lesson.id}
        lesson={lesson}
        lessonNumber={getLessonNumber(readingList, lesson)}
        isRead={readLessonIds.includes(lesson.id)}
      />
    );
  }

  return (
    <Screen>
      <Header eyebrow={`${readCount} of ${LESSONS.length} read`} title="Lessons" />
      <ProgressBar
        ratio={readCount / LESSONS.length}
        label={`${readCount} of ${LESSONS.length} lessons read`}
        fillColor={colors.cardInverse}
      />
      {hasNextLesson && <LessonTeaser />}
      <DiscreetContent title="All lessons">
        <Section title="In order for you">{suggested.map(renderRow)}</Section>
        {deferred.length > 0 && (
          <Section title="For later">
            <Text color="secondary">
              These teach squeezes, which we don’t suggest for you right now. You can still read
              them.
            </Text>
            {deferred.map(renderRow)}
          </Section>
        )}
      </DiscreetContent>
    </Screen>
  );
}
