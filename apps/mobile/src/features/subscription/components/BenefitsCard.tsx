import { BulletList, Card, Text } from '../../../components/ui';

export function BenefitsCard({ benefits }: { benefits: string[] }) {
  return (
    <Card>
      <BulletList items={benefits} />
      <Text variant="caption" color="secondary">
        You still earn each week by practising.
      </Text>
    </Card>
  );
}
