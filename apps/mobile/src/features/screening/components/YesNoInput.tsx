import { spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard, Text } from '../../../components/ui';

const OPTIONS = [
  { title: 'Yes', value: true },
  { title: 'No', value: false },
];

interface YesNoInputProps {
  /** Set when a page has several questions; the options then share one row. */
  label?: string;
  answer: boolean | undefined;
  onChange: (answer: boolean) => void;
}

export function YesNoInput({ label, answer, onChange }: YesNoInputProps) {
  const isInline = label !== undefined;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {isInline && <Text variant="bodyStrong">{label}</Text>}
      <View style={[styles.options, isInline && styles.inlineOptions]}>
        {OPTIONS.map(({ title, value }) => (
          <View key={title} style={styles.option}>
            <ChoiceCard
              title={title}
              accessibilityLabel={isInline ? `${label}: ${title}` : title}
              isSelected={answer === value}
              onPress={() => onChange(value)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  options: { gap: spacing.md },
  inlineOptions: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexGrow: 1 },
});
