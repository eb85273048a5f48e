import { colors, radii, sizes } from '@plinth/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceContext } from './surface';

/** The rounded square at the start of a row, for an icon, a number or a letter. */
export function Tile({ children }: { children: ReactNode }) {
  return (
    <SurfaceContext value="raised">
      <View style={styles.tile}>{children}</View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.iconTile,
    minHeight: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.cardPressed,
  },
});
