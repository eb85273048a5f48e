import { Header, Screen } from '../../components/ui';

export function CuesScreen() {
  return (
    <Screen>
      <Header title="Cues" />
    </Screen>
  );
}
