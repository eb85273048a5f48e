import { Header, Screen } from '../../components/ui';

export function TermsScreen() {
  return (
    <Screen>
      <Header title="Terms" />
    </Screen>
  );
}
