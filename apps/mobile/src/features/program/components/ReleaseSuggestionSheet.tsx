import type { StartDecision } from '@plinth/domain';

import { Button, Sheet, Text } from '../../../components/ui';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { describeStartDecision } from '../programText';

interface ReleaseSuggestionSheetProps {
  decision: StartDecision;
  onStartRelease: () => void;
  onStartAnyway: () => void;
  onClose: () => void;
}

export function ReleaseSuggestionSheet({ decision, ...actions }: ReleaseSuggestionSheetProps) {
  const dates = useDateFormatter();
  if (decision.outcome === 'allowed') return null;
  return (
    <Sheet title="We suggest release work" onClose={actions.onClose}>
      <Text>{describeStartDecision(decision, dates)}</Text>
      <Button label="Start a release session" variant="release" onPress={actions.onStartRelease} />
      {decision.outcome === 'needsConfirmation' && (
        <Button label="Start my pick anyway" variant="text" onPress={actions.onStartAnyway} />
      )}
    </Sheet>
  );
}
