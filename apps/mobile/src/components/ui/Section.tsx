import { spacing } from '@plinth/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Heading variant="eyebrow" color="secondary">
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.md } });
