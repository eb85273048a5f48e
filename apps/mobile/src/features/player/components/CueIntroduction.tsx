import { listSessionCues, type Phase } from '@plinth/domain';

import { CuePreview } from '../../../components/CuePreview';
import { DiscreetContent } from '../../../components/DiscreetContent';
import { Button, Header, Screen, TopBar } from '../../../components/ui';

interface CueIntroductionProps {
  phases: Phase[];
  onBack: () => void;
  onContinue: () => void;
}

export function CueIntroduction({ phases, onBack, onContinue }: CueIntroductionProps) {
  return (
    <Screen
      topBar={<TopBar onBack={onBack} eyebrow="Before your first session" />}
      footer={<Button label="Begin session" icon="play" onPress={onContinue} />}
    >
      <Header title="Your cues" />
      <DiscreetContent title="What each cue means">
        <CuePreview cues={listSessionCues(phases)} />
      </DiscreetContent>
    </Screen>
  );
}
