import type { PlanId } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { ChoiceCard, Text } from '../../../components/ui';
import { PLAN_LABELS } from '../../../lib/billing/labels';
import type { Plan } from '../../../lib/services/billing';
import { formatTrialLength, PERIOD_LABELS } from '../paywallText';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps) {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {plans.map(({ id, price, trial }) => {
        const trialLabel = trial ? `${formatTrialLength(trial)} free` : undefined;
        const labels = [PLAN_LABELS[id], `${price} ${PERIOD_LABELS[id]}`, trialLabel];
        return (
          <ChoiceCard
            key={id}
            title={PLAN_LABELS[id]}
            description={trialLabel}
            accessibilityLabel={labels.filter(Boolean).join(', ')}
            isSelected={id === selectedPlanId}
            selectedSurface="inverse"
            onPress={() => onSelect(id)}
            trailing={
              <View style={styles.charge}>
                <Text variant="number" align="right" numberOfLines={1} adjustsFontSizeToFit>
                  {price}
                </Text>
                <Text variant="caption" color="secondary" align="right">
                  {PERIOD_LABELS[id]}
                </Text>
              </View>
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  // A long price, such as "Rp 499.000,00", shrinks instead of displacing the plan's name.
  charge: { maxWidth: '50%' },
});
