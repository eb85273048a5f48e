import { Card, CardHeading, Text } from './ui';

export function ClearanceNote() {
  return (
    <Card>
      <CardHeading icon="information-circle-outline" title="Follow your clinician’s clearance" />
      <Text>
        In the first 6 weeks after surgery, practise only once your team says you can. Never
        exercise with a catheter in.
      </Text>
    </Card>
  );
}
