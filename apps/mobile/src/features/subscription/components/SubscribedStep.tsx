import { useNavigation } from '@react-navigation/native';

import { SubscriptionRows } from '../../../components/SubscriptionRows';
import { Button } from '../../../components/ui';
import type { Checkout } from '../useCheckout';
import { BenefitsCard } from './BenefitsCard';
import { OutcomeCard } from './OutcomeCard';
import { PaywallLayout } from './PaywallLayout';

const OUTCOME_TITLES = { purchase: 'Premium is on', restore: 'Subscription restored' };

interface SubscribedStepProps extends Pick<Checkout, 'requestKind'> {
  message: string;
  benefits: string[];
}

export function SubscribedStep({ message, benefits, requestKind }: SubscribedStepProps) {
  const navigation = useNavigation();
  return (
    <PaywallLayout
      title="All set"
      footer={<Button label="Continue" onPress={() => navigation.goBack()} />}
    >
      <OutcomeCard
        icon="checkmark-circle"
        surface="inverse"
        title={requestKind ? OUTCOME_TITLES[requestKind] : 'You already have Premium'}
        message={message}
      />
      <BenefitsCard benefits={benefits} />
      <SubscriptionRows />
    </PaywallLayout>
  );
}
