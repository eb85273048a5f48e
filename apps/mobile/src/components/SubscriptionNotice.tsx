import { FREE_WEEK_COUNT, getPremiumNotice, type PremiumNotice } from '@plinth/domain';
import { useNavigation } from '@react-navigation/native';

import { useNow } from '../lib/hooks/useNow';
import { useEntitlementStore, useHistoryStore } from '../state';
import { ListRow } from './ui';

/** The text says nothing about the practice itself, so discreet mode shows it unchanged. */
function describeNotice({ reason, lockedWeekIndex }: PremiumNotice) {
  const freeWeekText = `Week ${FREE_WEEK_COUNT} and your history stay free.`;
  switch (reason) {
    case 'weekEarned':
      return {
        title: `You’ve earned week ${lockedWeekIndex}`,
        subtitle: `Premium opens it. ${freeWeekText}`,
      };
    case 'lapsed':
      return {
        title: 'Premium has ended',
        subtitle:
          lockedWeekIndex === null
            ? freeWeekText
            : `${freeWeekText} Renew to return to week ${lockedWeekIndex}.`,
      };
    case 'unconfirmed':
      return {
        title: 'Go online to confirm Premium',
        subtitle: `Plinth hasn’t been able to check your renewal. ${freeWeekText}`,
      };
  }
}

export function SubscriptionNotice() {
  const navigation = useNavigation();
  const now = useNow();
  const { history } = useHistoryStore();
  const { entitlement } = useEntitlementStore();
  const notice = getPremiumNotice(history, entitlement, now);
  if (!notice) return null;

  const weekIndex = notice.lockedWeekIndex;
  const feature = weekIndex === null ? undefined : ({ kind: 'programWeek', weekIndex } as const);
  return (
    <ListRow
      icon="key-outline"
      {...describeNotice(notice)}
      onPress={() => navigation.navigate('Paywall', { feature })}
    />
  );
}
