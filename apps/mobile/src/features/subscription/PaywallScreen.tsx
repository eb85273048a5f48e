import { Header, Screen } from '../../components/ui';

export function PaywallScreen() {
  return (
    <Screen>
      <Header title="Paywall" />
    </Screen>
  );
}
