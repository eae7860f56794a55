import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Query } from '../db/database';
import { useAccount } from './useApp';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';

/** Reads `query`, which must be memoized, on focus and after each commit to a table that it read. */
export function useLiveQuery<Result>(query: Query<Result>): AsyncValue<Result> {
  const { database } = useAccount();
  const isFocused = useIsFocused();
  const [readTables] = useState(() => new Set<string>());
  const readQuery = useCallback(() => database.read(query, readTables), [database, query, readTables]);
  const result = useAsyncValue(readQuery, isFocused);
  const { refetch } = result;

  useEffect(() => {
    if (!isFocused) return;
    return database.onCommit((changedTables) => {
      if ([...changedTables].some((table) => readTables.has(table))) refetch();
    });
  }, [database, isFocused, readTables, refetch]);

  return result;
}

/** Reads `query`, which must be memoized, without following commits. */
export function useSnapshotQuery<Result>(query: Query<Result>): AsyncValue<Result> {
  const { database } = useAccount();
  return useAsyncValue(useCallback(() => database.read(query), [database, query]));
}
