import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { RowGroupSlice } from './Card';
import { RecordList } from './RecordList';

type Entry<Item> =
  | { kind: 'heading'; id: string; rowCount: number }
  | { kind: 'row'; id: string; item: Item; index: number; rowCount: number };

interface GroupedListProps<Item, Group extends string> {
  /** Sorted by group. */
  items: Item[];
  getGroup: (item: Item) => Group;
  renderHeading: (group: Group, details: { isFirst: boolean; rowCount: number }) => ReactElement;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

/** A virtualized list with a heading and a card of rows for each group. */
export function GroupedList<Item extends { id: string }, Group extends string>({
  items,
  getGroup,
  renderHeading,
  renderRow,
  header,
  emptyState,
  onEndReached,
}: GroupedListProps<Item, Group>) {
  const entries = Object.entries<Item[]>(groupBy(items, getGroup)).flatMap(([group, groupItems]): Entry<Item>[] => [
    { kind: 'heading', id: group, rowCount: groupItems.length },
    ...groupItems.map((item, index) => ({
      kind: 'row' as const,
      id: item.id,
      item,
      index,
      rowCount: groupItems.length,
    })),
  ]);

  return (
    <RecordList
      data={entries}
      getItemType={(entry) => entry.kind}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      renderItem={({ item: entry, index }) =>
        entry.kind === 'heading' ? (
          <View style={{ paddingTop: index === 0 ? 0 : SPACING.gutter, paddingBottom: SPACING.gap }}>
            {renderHeading(entry.id as Group, { isFirst: index === 0, rowCount: entry.rowCount })}
          </View>
        ) : (
          <RowGroupSlice index={entry.index} rowCount={entry.rowCount}>
            {renderRow(entry.item)}
          </RowGroupSlice>
        )
      }
    />
  );
}
