import { MAX_PAIN_SCORE } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { ScalePicker, Text } from './ui';

const PAIN_LEVELS = [
  { minimumScore: 0, label: 'None' },
  { minimumScore: 1, label: 'Mild' },
  { minimumScore: 4, label: 'Moderate' },
  { minimumScore: 7, label: 'Severe' },
];

interface PainScaleProps {
  score: number | null;
  onChange: (score: number) => void;
}

export function PainScale({ score, onChange }: PainScaleProps) {
  const level = PAIN_LEVELS.findLast(({ minimumScore }) => score !== null && score >= minimumScore);
  return (
    <View style={styles.scale}>
      <ScalePicker
        label="Pain"
        minimum={0}
        maximum={MAX_PAIN_SCORE}
        value={score}
        onChange={onChange}
      />
      <View style={styles.anchors}>
        <Text variant="caption" color="secondary">
          0 is no pain
        </Text>
        <Text variant="captionStrong">{level?.label}</Text>
        <Text variant="caption" color="secondary">
          10 is the worst
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.sm },
  anchors: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
