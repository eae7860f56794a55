import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useApp';
import { Button } from '../base/Button';
import { Column } from '../layout/Stack';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Skeleton } from './Skeleton';

/** An empty state for synced records. Until the first sync ends, it is not known that the account is empty. */
export function NoRecords(props: EmptyStateProps) {
  const hasSynced = useStore(useAccount().sync.status, (status) => status.lastSyncedAt !== null);
  if (hasSynced) return <EmptyState {...props} />;

  // The action stays, because a first sync that loses its signal may not end for days.
  return (
    <Column>
      {props.action && <Button {...props.action} />}
      <Skeleton />
    </Column>
  );
}
