import { FREE_WEEK_COUNT, type PlanId } from '@plinth/domain';
import { sizes, spacing } from '@plinth/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Spinner, Text } from '../../../components/ui';
import { STORE_NAME } from '../../../lib/billing/labels';
import { useEntitlementStore } from '../../../state';
import { STORE_UNAVAILABLE_TITLE } from '../paywallText';
import type { Checkout } from '../useCheckout';
import { usePlans } from '../usePlans';
import { BenefitsCard } from './BenefitsCard';
import { CheckoutFeedback } from './CheckoutFeedback';
import { OutcomeCard } from './OutcomeCard';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { PurchaseAction } from './PurchaseAction';

interface OfferStepProps {
  title: string;
  message: string;
  benefits: string[];
  checkout: Checkout;
}

export function OfferStep({ title, message, benefits, checkout }: OfferStepProps) {
  const { hasPendingPurchase } = useEntitlementStore();
  const { plans, reloadPlans } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);
  const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];
  // StoreKit reports a pending purchase only as the outcome of the purchase itself.
  const isAwaitingApproval = hasPendingPurchase || checkout.outcome === 'pending';

  function selectPlan(planId: PlanId) {
    if (!checkout.isRunning) setSelectedPlanId(planId);
  }

  function renderPlans() {
    if (isAwaitingApproval) {
      return (
        <OutcomeCard
          icon="hourglass-outline"
          surface="inverse"
          title="Waiting for approval"
          message={`Premium opens by itself once ${STORE_NAME} confirms your purchase. You can close this screen.`}
        />
      );
    }
    if (!plans) {
      return (
        <Card style={styles.loading}>
          <Spinner label="Loading plans" />
        </Card>
      );
    }
    if (!selectedPlan) {
      return (
        <OutcomeCard
          icon="cloud-offline-outline"
          surface="inverse"
          title={STORE_UNAVAILABLE_TITLE}
          message="Prices need a connection. The rest of Plinth works without one."
        >
          <Button label="Try again" variant="dark" onPress={reloadPlans} />
        </OutcomeCard>
      );
    }
    return <PlanPicker plans={plans} selectedPlanId={selectedPlan.id} onSelect={selectPlan} />;
  }

  return (
    <PaywallLayout title={title}>
      <Text>{message}</Text>
      <BenefitsCard benefits={benefits} />
      {renderPlans()}
      <Text variant="caption" color="secondary">
        Week {FREE_WEEK_COUNT}, every lesson and your history stay free.
      </Text>
      {/* Not a fixed footer, which would cover the plans on a small phone or with large text. */}
      <View style={styles.actions}>
        {selectedPlan && !isAwaitingApproval && (
          <PurchaseAction plan={selectedPlan} checkout={checkout} />
        )}
        <CheckoutFeedback outcome={checkout.outcome} />
        <PaywallLinks checkout={checkout} />
      </View>
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: 'auto' },
  loading: { minHeight: 2 * sizes.answer + spacing.xxxl, justifyContent: 'center' },
});
