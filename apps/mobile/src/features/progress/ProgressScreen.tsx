import { Header, Screen } from '../../components/ui';

export function ProgressScreen() {
  return (
    <Screen>
      <Header title="Progress" />
    </Screen>
  );
}
