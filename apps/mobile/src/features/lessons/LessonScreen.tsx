import { Header, Screen } from '../../components/ui';

export function LessonScreen() {
  return (
    <Screen>
      <Header title="Lesson" />
    </Screen>
  );
}
