import { spacing } from '@plinth/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';
import { Tile } from './Tile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** An action, shown below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Tile>
        <Icon name={icon} />
      </Tile>
      <Heading align="center">{title}</Heading>
      {message !== undefined && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
