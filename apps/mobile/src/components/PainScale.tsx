import { MAX_PAIN_SCORE } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { ScalePicker, Text } from './ui';

const PAIN_ANCHORS = [
  { minimumScore: 0, text: 'No pain at all' },
  { minimumScore: 1, text: 'Mild: you notice it, but can ignore it' },
  { minimumScore: 4, text: 'Moderate: it gets in your way' },
  { minimumScore: 7, text: 'Severe: it’s hard to think of much else' },
];

interface PainScaleProps {
  score: number | null;
  onChange: (score: number) => void;
}

export function PainScale({ score, onChange }: PainScaleProps) {
  const anchor = PAIN_ANCHORS.findLast(
    ({ minimumScore }) => score !== null && score >= minimumScore,
  );
  return (
    <View style={styles.scale}>
      <ScalePicker
        label="Pain"
        minimum={0}
        maximum={MAX_PAIN_SCORE}
        value={score}
        onChange={onChange}
      />
      <Text variant="caption" color={anchor ? 'primary' : 'secondary'}>
        {anchor?.text ?? '0 is no pain, 5 is moderate, 10 is the worst'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ scale: { gap: spacing.sm } });
