import { Header, Screen } from '../../components/ui';

export function PrivacyScreen() {
  return (
    <Screen>
      <Header title="Privacy" />
    </Screen>
  );
}
