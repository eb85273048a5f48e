import { spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ContentColor } from './surface';
import { Text } from './Text';

interface BulletListProps {
  items: readonly string[];
  icon?: IconName;
  iconColor?: ContentColor;
}

export function BulletList({ items, icon = 'checkmark-circle', iconColor }: BulletListProps) {
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <Icon name={icon} color={iconColor} />
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
