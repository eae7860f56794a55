import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../hooks/useApp';
import { SPACING } from '../../theme/tokens';

export function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list that syncs when pulled down. */
export function RecordList<Item extends { id: string }>(props: FlashListProps<Item>) {
  const { runAction: startSync, isBusy: isRefreshing } = useAction(useAccount().sync.syncNow);
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      // Otherwise a record added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={startSync}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  header: { paddingBottom: SPACING.gap },
  separator: { height: SPACING.gap },
});
