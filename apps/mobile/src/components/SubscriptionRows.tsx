import {
  type Entitlement,
  getGracePeriodEnd,
  getPremiumStatus,
  isPremiumActive,
  toLocalDate,
} from '@plinth/domain';
import { useNavigation } from '@react-navigation/native';

import { PLAN_LABELS, STORE_NAME } from '../lib/billing/labels';
import type { DateFormatter } from '../lib/format/dates';
import { useDateFormatter } from '../lib/format/useDateFormatter';
import { useAsyncAction } from '../lib/hooks/useAsyncAction';
import { useNow } from '../lib/hooks/useNow';
import { useServices } from '../lib/services';
import { useEntitlementStore } from '../state';
import { ErrorMessage, ListRow } from './ui';

function describeStatus(entitlement: Entitlement, now: number, formatter: DateFormatter): string {
  const formatDate = (timestamp: number) => formatter.formatFullDate(toLocalDate(timestamp));
  switch (getPremiumStatus(entitlement, now)) {
    case 'free':
      return 'See what Premium adds';
    case 'active':
      return entitlement.expiresAt === null
        ? `Billed through ${STORE_NAME}`
        : `Renews or ends on ${formatDate(entitlement.expiresAt)}`;
    case 'gracePeriod':
      return `Go online before ${formatDate(getGracePeriodEnd(entitlement))} to confirm your renewal`;
    case 'unconfirmed':
      return 'Go online to confirm Premium';
    case 'lapsed':
      return 'Premium has ended. See plans';
  }
}

/** The current plan, which opens the paywall without premium, and Manage subscription. */
export function SubscriptionRows() {
  const navigation = useNavigation();
  const now = useNow();
  const formatter = useDateFormatter();
  const { billing } = useServices();
  const { entitlement, hasPendingPurchase, refreshEntitlement } = useEntitlementStore();
  const { plan } = entitlement;
  const activePlanId = plan !== 'none' && isPremiumActive(entitlement, now) ? plan : undefined;
  const statusText = describeStatus(entitlement, now, formatter);

  const manageAction = useAsyncAction('billing_failed', async () => {
    await billing.openManage(activePlanId);
    refreshEntitlement();
  });

  return (
    <>
      {activePlanId ? (
        <ListRow
          icon="key-outline"
          title={`${PLAN_LABELS[activePlanId]} Premium`}
          subtitle={statusText}
        />
      ) : (
        <ListRow
          icon="key-outline"
          title="Free plan"
          subtitle={hasPendingPurchase ? 'Your purchase is waiting for approval' : statusText}
          onPress={() => navigation.navigate('Paywall', {})}
        />
      )}
      {/* Also shown without premium: a subscription that is paused or on hold is resumed there. */}
      <ListRow
        icon="card-outline"
        title="Manage subscription"
        subtitle={`Change or cancel in ${STORE_NAME}`}
        onPress={manageAction.run}
      />
      {manageAction.hasFailed && (
        <ErrorMessage
          message={`That didn’t open. Look for Subscriptions under your account in ${STORE_NAME}.`}
        />
      )}
    </>
  );
}
