import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useApp';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Skeleton } from './Skeleton';

/** An empty state for synced records. Until the first sync ends, it is not known that the account is empty. */
export function NoRecords(props: EmptyStateProps) {
  const hasSynced = useStore(useAccount().sync.status, (status) => status.lastSyncedAt !== null);
  return hasSynced ? <EmptyState {...props} /> : <Skeleton />;
}
