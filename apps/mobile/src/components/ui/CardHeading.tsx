import { spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ContentColor } from './surface';
import { Heading } from './Text';

interface CardHeadingProps {
  icon: IconName;
  title: string;
  color?: ContentColor;
}

export function CardHeading({ icon, title, color }: CardHeadingProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <Heading variant="bodyStrong" color={color} style={styles.title}>
        {title}
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
