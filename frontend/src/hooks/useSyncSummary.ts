import { useStore } from 'zustand';
import { countUnsent } from '../db/repositories/syncRepository';
import { useAccount } from './useApp';
import { useIsOnline } from './useIsOnline';
import { useLiveQuery } from './useLiveQuery';

export type SyncState = 'synced' | 'waiting' | 'offline' | 'attention';

export function useSyncSummary() {
  const { lastSyncedAt, errorCode } = useStore(useAccount().sync.status);
  const isOnline = useIsOnline();
  const counts = useLiveQuery(countUnsent).data;

  function getState(): SyncState {
    if (counts?.refusedCount) return 'attention';
    if (!isOnline || errorCode === 'network') return 'offline';
    return counts?.unsentCount === 0 && lastSyncedAt !== null && errorCode === null ? 'synced' : 'waiting';
  }

  return { state: getState(), unsentCount: counts?.unsentCount ?? 0, lastSyncedAt, errorCode };
}
