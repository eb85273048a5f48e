import type { CareReason } from '@plinth/domain';
import { useState } from 'react';

import { Button, Card, CardHeading, Sheet, Text } from './ui';
import { UrgentSigns } from './UrgentSigns';

const CARE_TITLE = 'See a healthcare professional';

const CARE_MESSAGES: Record<CareReason, string> = {
  severePain:
    'Pain this strong is worth getting checked. Contact your doctor, nurse or physiotherapist.',
  bleeding:
    'Tell your doctor or surgical team about the bleeding. A little blood can be normal soon after prostate surgery, but they should be the judge.',
  bleedingOrFever: 'You reported bleeding or a fever. Have it checked if you haven’t already.',
};

export function CareSheet({ reason, onClose }: { reason: CareReason; onClose: () => void }) {
  return (
    <Sheet title={CARE_TITLE} onClose={onClose}>
      <Text>{CARE_MESSAGES[reason]}</Text>
      <Card surface="danger">
        <UrgentSigns />
      </Card>
      <Button label="I understand" variant="inverse" onPress={onClose} />
    </Sheet>
  );
}

export function CareCard({ reason }: { reason: CareReason }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card surface="danger">
      <CardHeading icon="medkit" color="danger" title={CARE_TITLE} />
      <Text>{CARE_MESSAGES[reason]}</Text>
      <Button label="When to get help now" variant="dark" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <CareSheet reason={reason} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
