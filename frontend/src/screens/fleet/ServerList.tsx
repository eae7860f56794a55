import type { ReactElement } from 'react';
import { CardSeparator, RecordList } from '../../components/layout/RecordList';
import { AsyncContent } from '../../components/states/AsyncContent';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import type { AsyncValue } from '../../hooks/useAsyncValue';

interface ServerListProps<Item> {
  list: AsyncValue<Item[]> & { fetchMore: () => void };
  renderCard: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: EmptyStateProps;
}

/** A paged list of cards from the server. A list that could not be refreshed never claims to be empty. */
export function ServerList<Item extends { id: string }>({
  list,
  renderCard,
  header,
  emptyState,
}: ServerListProps<Item>) {
  const isUnverifiedEmpty = Boolean(list.error) && list.data?.length === 0;
  return (
    <AsyncContent value={isUnverifiedEmpty ? { ...list, data: undefined } : list}>
      {(items) => (
        <RecordList
          data={items}
          renderItem={({ item }) => renderCard(item)}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={header}
          ListEmptyComponent={<EmptyState {...emptyState} />}
          onEndReached={list.fetchMore}
        />
      )}
    </AsyncContent>
  );
}
