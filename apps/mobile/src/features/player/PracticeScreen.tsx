import { expandPhases, INITIAL_HOLD_SECONDS, type PlayerState } from '@plinth/domain';

import type { RootScreenProps } from '../../navigation/routes';
import { GuidedPlayer } from './components/GuidedPlayer';

export function PracticeScreen({ navigation, route }: RootScreenProps<'Practice'>) {
  const { template } = route.params;

  function leavePractice({ endReason }: PlayerState) {
    if (endReason === 'pain') {
      navigation.replace('PainCheck', { sessionId: null, hasStoppedForPain: true });
    } else {
      navigation.goBack();
    }
  }

  return (
    <GuidedPlayer
      template={template}
      phases={expandPhases(template, INITIAL_HOLD_SECONDS)}
      endMessage="This is only a try-out, so it isn’t saved as a session."
      onEnd={leavePractice}
    />
  );
}
