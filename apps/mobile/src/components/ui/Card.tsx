import { radii, spacing } from '@plinth/tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Surface, SurfaceContext, SURFACES } from './surface';

interface CardProps extends ViewProps {
  surface?: Surface;
}

export function Card({ surface = 'card', style, ...props }: CardProps) {
  return (
    <SurfaceContext value={surface}>
      <View
        style={[styles.card, { backgroundColor: SURFACES[surface].background }, style]}
        {...props}
      />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.block },
});
