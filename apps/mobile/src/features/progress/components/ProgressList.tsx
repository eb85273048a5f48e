import { spacing } from '@plinth/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, useBottomPadding } from '../../../components/ui';

interface ProgressListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

export function ProgressList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  onEndReached,
}: ProgressListProps<Item>) {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      testID="progress-list"
      data={items}
      keyExtractor={getKey}
      onEndReached={onEndReached}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<View>{footer}</View>}
      // The default keeps the previous first row in place, which would hide a newly added entry.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.xl, paddingBottom }}
    />
  );
}

export function EmptyProgress() {
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.empty, { paddingBottom }]}>
      <EmptyState icon="stats-chart-outline" title="Finish a session to see your history." />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
  empty: { flex: 1 },
});
