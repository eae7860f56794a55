import { Badge } from '../../components/base/Badge';
import type { TonedIcon } from '../../components/base/Icon';
import { useLocale } from '../../hooks/useLocale';
import type { SyncState } from '../../hooks/useSyncSummary';

const STATE_ICONS: Record<SyncState, TonedIcon> = {
  synced: { icon: 'cloud-done', tone: 'success' },
  waiting: { icon: 'cloud-upload', tone: 'info' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
  attention: { icon: 'alert-circle', tone: 'danger' },
};

export function SyncBadge({ state }: { state: SyncState }) {
  const { t } = useLocale();
  return <Badge {...STATE_ICONS[state]} label={t(`sync.state.${state}`)} />;
}
