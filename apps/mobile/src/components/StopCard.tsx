import { Card, CardHeading, Text } from './ui';
import { UrgentSigns } from './UrgentSigns';

export function StopCard() {
  return (
    <Card surface="danger">
      <CardHeading icon="hand-left" color="danger" title="See a professional before you practise" />
      <Text>
        You told us that you have bleeding or a fever, so we don’t recommend a session today.
        Contact your doctor or surgical team today. A little blood can be normal soon after prostate
        surgery, but they should be the judge.
      </Text>
      <UrgentSigns />
    </Card>
  );
}
