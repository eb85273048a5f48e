import type { SelfCheckOption, SelfCheckOutcome } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import { type ComponentProps, Fragment, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card, CardHeading, ChoiceCard, Text } from '../../../components/ui';

const OUTCOME_HEADINGS: Record<SelfCheckOutcome, ComponentProps<typeof CardHeading>> = {
  onTrack: { icon: 'checkmark-circle', title: 'On track' },
  adjust: { icon: 'bulb-outline', title: 'What to do' },
  seekHelp: { icon: 'medkit', title: 'Ask a professional', color: 'danger' },
};

export function SelfCheck({ question, options }: { question: string; options: SelfCheckOption[] }) {
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);

  function selectOption({ label, advice }: SelfCheckOption) {
    setSelectedLabel(label);
    AccessibilityInfo.announceForAccessibility(advice);
  }

  return (
    <View role="radiogroup" aria-label={question} style={styles.options}>
      {options.map((option) => (
        <Fragment key={option.label}>
          <ChoiceCard
            title={option.label}
            isSelected={option.label === selectedLabel}
            selectedSurface="inverse"
            onPress={() => selectOption(option)}
          />
          {option.label === selectedLabel && (
            <Card surface={option.outcome === 'seekHelp' ? 'danger' : 'raised'}>
              <CardHeading {...OUTCOME_HEADINGS[option.outcome]} />
              <Text>{option.advice}</Text>
            </Card>
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
