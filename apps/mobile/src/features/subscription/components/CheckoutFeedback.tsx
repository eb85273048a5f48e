import { StyleSheet, View } from 'react-native';

import { ErrorMessage, Text } from '../../../components/ui';
import { STORE_ACCOUNT_NAME } from '../../../lib/billing/labels';
import { STORE_UNAVAILABLE_TITLE } from '../paywallText';
import { useAnnouncement } from '../../../lib/hooks/useAnnouncement';
import type { Checkout } from '../useCheckout';

const NOT_OWNED_MESSAGE = `No active subscription on this ${STORE_ACCOUNT_NAME}.`;

function NotOwnedNotice() {
  useAnnouncement(NOT_OWNED_MESSAGE);
  return (
    <Text variant="captionStrong" align="center">
      {NOT_OWNED_MESSAGE}
    </Text>
  );
}

/** One line beside the pressed control, for the outcomes that leave the paywall as it is. */
export function CheckoutFeedback({ outcome }: Pick<Checkout, 'outcome'>) {
  if (outcome === 'notOwned') return <NotOwnedNotice />;
  if (outcome !== 'unknown') return null;
  return (
    <View style={styles.error}>
      <ErrorMessage message={STORE_UNAVAILABLE_TITLE} />
    </View>
  );
}

const styles = StyleSheet.create({ error: { alignItems: 'center' } });
