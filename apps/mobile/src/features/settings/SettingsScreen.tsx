import { Header, Screen } from '../../components/ui';

export function SettingsScreen() {
  return (
    <Screen>
      <Header title="Settings" />
    </Screen>
  );
}
