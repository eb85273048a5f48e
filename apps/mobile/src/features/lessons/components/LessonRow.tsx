import { getReadingMinutes, type Lesson } from '@plinth/domain';
import { useNavigation } from '@react-navigation/native';

import { Icon, ListRow, Text, Tile } from '../../../components/ui';

interface LessonRowProps {
  lesson: Lesson;
  lessonNumber: number;
  isRead: boolean;
}

export function LessonRow({ lesson, lessonNumber, isRead }: LessonRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={lesson.title}
      subtitle={`${getReadingMinutes(lesson)} min · ${isRead ? 'Read' : lesson.summary}`}
      leading={
        <Tile>
          {isRead ? <Icon name="checkmark" /> : <Text variant="numberSmall">{lessonNumber}</Text>}
        </Tile>
      }
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}
