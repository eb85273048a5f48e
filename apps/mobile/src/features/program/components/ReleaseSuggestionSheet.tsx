import type { StartDecision } from '@plinth/domain';

import { StopCard } from '../../../components/StopCard';
import { Button, Sheet, Text } from '../../../components/ui';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { describeStartDecision } from '../programText';

interface ReleaseSuggestionSheetProps {
  decision: StartDecision;
  /** True on the day of a stop card, when no session of any kind is suggested. */
  hasStopCard: boolean;
  onStartRelease: () => void;
  onStartAnyway: () => void;
  onClose: () => void;
}

export function ReleaseSuggestionSheet({
  decision,
  hasStopCard,
  ...actions
}: ReleaseSuggestionSheetProps) {
  const dates = useDateFormatter();
  if (decision.outcome === 'allowed') return null;
  return (
    <Sheet
      title={hasStopCard ? 'Get checked first' : 'We suggest release work'}
      onClose={actions.onClose}
    >
      {hasStopCard ? (
        <StopCard />
      ) : (
        <>
          <Text>{describeStartDecision(decision, dates)}</Text>
          <Button
            label="Start a release session"
            variant="release"
            onPress={actions.onStartRelease}
          />
        </>
      )}
      {decision.outcome === 'needsConfirmation' && (
        <Button label="Start my pick anyway" variant="text" onPress={actions.onStartAnyway} />
      )}
    </Sheet>
  );
}
