import { StyleSheet, View } from 'react-native';

import type { PagerProps } from '../../src/lib/services/pager';

/** Keeps every page mounted, as the native pager does, and displays the current one. */
export function BrowserPager({ pageIndex, children }: PagerProps) {
  return children.map((page, index) => (
    <View key={page.key} style={index === pageIndex ? styles.current : styles.hidden}>
      {page}
    </View>
  ));
}

const styles = StyleSheet.create({ current: { flex: 1 }, hidden: { display: 'none' } });
