import { expandPhases, INITIAL_HOLD_SECONDS } from '@plinth/domain';

import type { RootScreenProps } from '../../navigation/routes';
import { GuidedPlayer } from './components/GuidedPlayer';
import { leaveWithoutSession } from './leaveWithoutSession';

export function PracticeScreen({ navigation, route }: RootScreenProps<'Practice'>) {
  const { template } = route.params;

  return (
    <GuidedPlayer
      template={template}
      phases={expandPhases(template, INITIAL_HOLD_SECONDS)}
      endMessage="This is only a try-out, so it isn’t saved as a session."
      onEnd={(state) => leaveWithoutSession(navigation, state)}
    />
  );
}
