import { spacing } from '@plinth/tokens';
import { Image, StyleSheet, View } from 'react-native';

import logo from '../../../assets/logo.png';
import { Button, ErrorMessage, Header, ListRow, Screen, Text } from '../../components/ui';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useOnboardingStore } from '../../state';
import { DisclaimerCard } from './components/DisclaimerCard';

export function WelcomeScreen() {
  const acceptance = useAsyncAction('storage_failed', useOnboardingStore().acceptDisclaimer);
  // The button scrolls with the content, so it cannot be pressed above an unseen disclaimer.
  return (
    <Screen>
      <View style={styles.introduction}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <Header title="Plinth" />
        <Text variant="bodyLarge">
          A private pelvic floor coach for men. A few minutes a day, to squeeze well and let go
          fully.
        </Text>
      </View>
      <DisclaimerCard />
      <ListRow
        icon="lock-closed-outline"
        title="No account"
        subtitle="Your practice stays on this phone"
      />
      {acceptance.hasFailed && <ErrorMessage />}
      <Button label="I understand" isLoading={acceptance.isPending} onPress={acceptance.run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1 },
  logo: { width: 56, height: 56, marginBottom: spacing.md },
});
