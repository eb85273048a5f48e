import { StopCard } from '../../../components/StopCard';
import { DelayedButton, Header, Screen, TopBar } from '../../../components/ui';

export function StopStep({ onBack, onContinue }: { onBack: () => void; onContinue: () => void }) {
  return (
    <Screen topBar={<TopBar onBack={onBack} eyebrow="Before your result" />}>
      <Header title="Get checked" />
      <StopCard />
      <DelayedButton label="I understand" variant="inverse" onPress={onContinue} />
    </Screen>
  );
}
