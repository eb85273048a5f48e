import type { Screening } from '@plinth/domain';

import { BulletList, Card, Heading, Text } from '../../../components/ui';
import { TRACK_LABELS } from '../../../lib/format/labels';
import { describeChanges } from '../resultText';

interface RetakeChangesProps {
  previous: Screening;
  screening: Screening;
}

export function RetakeChanges({ previous, screening }: RetakeChangesProps) {
  const changes = describeChanges(previous.answers, screening.answers);
  return (
    <Card>
      <Heading variant="eyebrow" color="secondary">
        What changed
      </Heading>
      <Text variant="bodyStrong">
        {previous.track === screening.track
          ? 'Your track stays the same.'
          : `You move from ${TRACK_LABELS[previous.track]} to ${TRACK_LABELS[screening.track]}, starting with your next session.`}
      </Text>
      {changes.length > 0 && <BulletList items={changes} icon="swap-horizontal" />}
      <Text color="secondary">Your history and the week you have earned stay as they are.</Text>
    </Card>
  );
}
