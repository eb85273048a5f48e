import { spacing } from '@plinth/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header, IconButton, Screen } from '../../../components/ui';

interface PaywallLayoutProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The header does not scroll, so Close is always in view. */
export function PaywallLayout({ title, footer, children }: PaywallLayoutProps) {
  const navigation = useNavigation();
  return (
    <Screen
      footer={footer}
      topBar={
        <View style={styles.header}>
          <Header
            eyebrow="Plinth Premium"
            title={title}
            action={<IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />}
          />
        </View>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
