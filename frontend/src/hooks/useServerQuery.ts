// Data that only the server holds: a fleet's members, queue and history.
import type { Page } from '@hubmile/core/fleet/schemas';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import type { PageParams } from '../api/fleetApi';
import type { SendRequest } from '../api/httpClient';
import { useAccount, useUser } from './useApp';
import type { AsyncValue } from './useAsyncValue';

/** Scopes the key to the user's membership, so that one fleet's cached data never shows in another. */
function useQueryScope(queryKey: QueryKey) {
  const { fleetId, fleetRole } = useUser();
  return { queryKey: [fleetId, fleetRole, ...queryKey], enabled: fleetRole === 'manager', subscribed: useIsFocused() };
}

export function useServerQuery<Result>(
  queryKey: QueryKey,
  fetchResult: (send: SendRequest) => Promise<Result>,
): AsyncValue<Result> {
  const { send } = useAccount();
  const { data, error, refetch } = useQuery({ ...useQueryScope(queryKey), queryFn: () => fetchResult(send) });
  return { data, error, refetch: () => refetch() };
}

export function useServerList<Item>(
  queryKey: QueryKey,
  fetchPage: (send: SendRequest, params: PageParams) => Promise<Page<Item>>,
): AsyncValue<Item[]> & { fetchMore: () => void } {
  const { send } = useAccount();
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching } = useInfiniteQuery({
    ...useQueryScope(queryKey),
    queryFn: ({ pageParam }) => fetchPage(send, { cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });

  function fetchMore(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return { data: data?.pages.flatMap((page) => page.items), error, refetch: () => refetch(), fetchMore };
}
