import {
  getLesson,
  getLessonContent,
  getLessonNumber,
  getNextLesson,
  getReadingList,
  getReadingMinutes,
  type Lesson,
} from '@plinth/domain';

import { ClearanceNote } from '../../components/ClearanceNote';
import { Header, Screen, TopBar } from '../../components/ui';
import { useNow } from '../../lib/hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes';
import { useHistoryStore, useLessonStore } from '../../state';
import { BlockView } from './components/BlockView';
import { ReadControls } from './components/ReadControls';
import { SourceList } from './components/SourceList';
import { SqueezeCaution } from './components/SqueezeCaution';

export function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>) {
  const now = useNow();
  const { history } = useHistoryStore();
  const { readLessonIds } = useLessonStore();
  const lesson = getLesson(route.params.lessonId);
  const readingList = getReadingList(history, now);
  const { blocks, cautionReason, hasClearanceNote } = getLessonContent(lesson, history, now);
  const eyebrow = `Lesson ${getLessonNumber(readingList, lesson)} · ${getReadingMinutes(lesson)} min`;

  function openLesson({ id }: Lesson) {
    navigation.replace('Lesson', { lessonId: id });
  }

  return (
    <Screen topBar={<TopBar eyebrow={eyebrow} onBack={() => navigation.goBack()} />}>
      <Header title={lesson.title} isCompact />
      {cautionReason && <SqueezeCaution reason={cautionReason} onOpenLesson={openLesson} />}
      {hasClearanceNote && <ClearanceNote />}
      {blocks.map((block) => (
        <BlockView key={lesson.blocks.indexOf(block)} block={block} />
      ))}
      <ReadControls
        lessonId={lesson.id}
        nextLesson={getNextLesson(readingList, readLessonIds, lesson.id)}
        onOpenLesson={openLesson}
        onOpenList={() => navigation.popTo('Tabs', { screen: 'Lessons' })}
      />
      <SourceList lesson={lesson} />
    </Screen>
  );
}
