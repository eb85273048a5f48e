import { Card, Heading, Text } from '../../../components/ui';

export function DisclaimerCard() {
  return (
    <Card surface="inverse">
      <Text variant="eyebrow" color="secondary">
        Before you begin
      </Text>
      <Heading>This is not a medical device</Heading>
      <Text>Plinth does not diagnose or treat anything. Start on your clinician’s advice.</Text>
      <Text>See a professional about pain, bleeding or anything that worries you.</Text>
    </Card>
  );
}
