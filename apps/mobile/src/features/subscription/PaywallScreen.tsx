import { getProgramProgress, isPremiumActive } from '@plinth/domain';

import { useNow } from '../../lib/hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes';
import { useEntitlementStore, useHistoryStore } from '../../state';
import { OfferStep } from './components/OfferStep';
import { SubscribedStep } from './components/SubscribedStep';
import { describeFeature, listBenefits } from './paywallText';
import { useCheckout } from './useCheckout';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>) {
  const { feature } = route.params;
  const now = useNow();
  const { history } = useHistoryStore();
  const { entitlement } = useEntitlementStore();
  const checkout = useCheckout();
  const { eligibleWeekIndex } = getProgramProgress(history, now);
  const { title, lockedMessage, unlockedMessage } = describeFeature(feature, eligibleWeekIndex);
  const benefits = listBenefits(feature);

  return isPremiumActive(entitlement, now) ? (
    <SubscribedStep
      message={unlockedMessage}
      benefits={benefits}
      requestKind={checkout.requestKind}
    />
  ) : (
    <OfferStep title={title} message={lockedMessage} benefits={benefits} checkout={checkout} />
  );
}
