import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { SPACING } from '../../theme/tokens';
import { Banner } from '../base/Banner';

/** Shown on every screen until all records are downloaded, because every figure is incomplete until then. */
export function FirstSyncBanner() {
  const { t, formatNumber } = useLocale();
  const { sync } = useAccount();
  const status = useStore(sync.status, (current) => (current.lastSyncedAt === null ? current : null));
  if (!status) return null;

  return (
    <View style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap }}>
      {status.errorCode && !status.isSyncing ? (
        <Banner
          tone="warning"
          message={t('sync.firstSyncInterrupted')}
          action={{ label: t('common.retry'), onPress: sync.syncNow }}
        />
      ) : (
        <Banner
          tone="info"
          icon="cloud-download"
          message={t('sync.firstSyncProgress', { received: formatNumber(status.receivedCount) })}
        />
      )}
    </View>
  );
}
