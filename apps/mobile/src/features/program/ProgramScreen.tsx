import { Header, Screen } from '../../components/ui';

export function ProgramScreen() {
  return (
    <Screen>
      <Header title="Program" />
    </Screen>
  );
}
