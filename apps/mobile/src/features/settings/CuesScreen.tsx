import { CUES } from '@plinth/domain';

import { CuePreview } from '../../components/CuePreview';
import { Header, Screen, TopBar } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/routes';

export function CuesScreen({ navigation }: RootScreenProps<'Cues'>) {
  return (
    <Screen topBar={<TopBar onBack={() => navigation.goBack()} />}>
      <Header title="Your cues" />
      <CuePreview cues={CUES} />
    </Screen>
  );
}
