import { spacing } from '@plinth/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Heading, Text } from './Text';

/** Below this window width a two-word title no longer fits on one line at full size. */
const NARROW_WINDOW_WIDTH = 360;

interface HeaderProps {
  title: string;
  eyebrow?: string;
  /** For titles of more than about 12 characters. */
  isCompact?: boolean;
  /** An `IconButton`. */
  action?: ReactNode;
}

export function Header({ title, eyebrow, isCompact = false, action }: HeaderProps) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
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
