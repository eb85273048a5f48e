import { View } from 'react-native';

import { Button, Text } from '../../../components/ui';
import type { Plan } from '../../../lib/services/billing';
import { describeCharge, describeRenewal } from '../paywallText';
import type { Checkout } from '../useCheckout';

/** The purchase button, directly below the terms that it accepts. */
export function PurchaseAction({ plan, checkout }: { plan: Plan; checkout: Checkout }) {
  return (
    <>
      <View>
        <Text variant="captionStrong" align="center">
          {describeCharge(plan)}
        </Text>
        <Text variant="caption" align="center">
          {describeRenewal(plan)}
        </Text>
      </View>
      <Button
        label={plan.trial ? 'Start free trial' : 'Subscribe'}
        isDisabled={checkout.isRunning}
        isLoading={checkout.isRunning && checkout.requestKind === 'purchase'}
        onPress={() => checkout.submitRequest({ kind: 'purchase', planId: plan.id })}
      />
    </>
  );
}
