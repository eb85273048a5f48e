import { Header, Screen } from '../../components/ui';

export function LessonsScreen() {
  return (
    <Screen>
      <Header title="Lessons" />
    </Screen>
  );
}
