import { Card, Header, Screen, TopBar } from '../../components/ui';
import { UrgentSigns } from '../../components/UrgentSigns';
import type { RootScreenProps } from '../../navigation/routes';
import { DisclaimerCard } from './components/DisclaimerCard';

export function DisclaimerScreen({ navigation }: RootScreenProps<'Disclaimer'>) {
  return (
    <Screen topBar={<TopBar onBack={() => navigation.goBack()} />}>
      <Header title="Disclaimer" />
      <DisclaimerCard />
      <Card surface="danger">
        <UrgentSigns />
      </Card>
    </Screen>
  );
}
