import { radii, spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { Card, Text, Tile } from '../../../components/ui';

export function StepList({ steps }: { steps: string[] }) {
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <Card key={step} accessible aria-label={`Step ${index + 1}: ${step}`} style={styles.step}>
          <Tile>
            <Text variant="numberSmall">{index + 1}</Text>
          </Tile>
          <Text style={styles.text}>{step}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  text: { flex: 1 },
});
