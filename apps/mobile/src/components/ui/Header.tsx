import { spacing } from '@plinth/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading, Text } from './Text';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface HeaderProps {
  title: string;
  eyebrow?: string;
  /** For titles of more than about 12 characters. */
  isCompact?: boolean;
  /** An `IconButton`. */
  action?: ReactNode;
}

export function Header({ title, eyebrow, isCompact = false, action }: HeaderProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {eyebrow !== undefined && (
          <Text variant="eyebrow" color="secondary">
            {eyebrow}
          </Text>
        )}
        <Heading variant={isCompact || isNarrow ? 'displaySmall' : 'display'}>{title}</Heading>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
