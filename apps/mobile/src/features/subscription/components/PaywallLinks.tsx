import { sizes, spacing } from '@plinth/tokens';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Spinner, Text, Touchable } from '../../../components/ui';
import type { Checkout } from '../useCheckout';

const LEGAL_ROUTES = ['Terms', 'Privacy'] as const;

export function PaywallLinks({ checkout }: { checkout: Checkout }) {
  const navigation = useNavigation();
  const isRestoring = checkout.isRunning && checkout.requestKind === 'restore';
  return (
    <View style={styles.row}>
      <Touchable
        aria-label="Restore purchases"
        aria-busy={isRestoring}
        disabled={checkout.isRunning}
        onPress={() => checkout.submitRequest({ kind: 'restore' })}
        style={styles.link}
      >
        {isRestoring && <Spinner />}
        <Text variant="captionStrong">Restore purchases</Text>
      </Touchable>
      {LEGAL_ROUTES.map((routeName) => (
        <Touchable
          key={routeName}
          role="link"
          aria-label={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.link}
        >
          <Text variant="caption" style={styles.underline}>
            {routeName}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
  },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  underline: { textDecorationLine: 'underline' },
});
