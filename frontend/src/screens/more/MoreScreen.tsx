import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/base/Avatar';
import { Badge } from '../../components/base/Badge';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import type { Executor } from '../../db/database';
import { countLocalFiles } from '../../db/repositories/documentRepository';
import { listDriverRequests } from '../../db/repositories/requestRepository';
import { useUser } from '../../hooks/useApp';
import { useManagedFleet } from '../../hooks/useFleet';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { SyncBadge } from './SyncBadge';

async function readCounts(db: Executor) {
  return { fileCount: await countLocalFiles(db), hasRequests: (await listDriverRequests(db, { limit: 1 })).length > 0 };
}

export function MoreScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { displayName, email, fleetName } = useUser();
  const { state } = useSyncSummary();
  const pendingCount = useManagedFleet().data?.pendingCount ?? 0;
  const counts = useLiveQuery(readCounts).data;

  return (
    <Screen title={t('more.title')}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            hint={email}
            badge={<SyncBadge state={state} />}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="people"
            title={t('fleet.title')}
            hint={fleetName ?? t('more.fleetHint')}
            badge={
              pendingCount > 0 && (
                <Badge icon="time" tone="warning" label={t('more.pendingCount', { count: pendingCount })} />
              )
            }
            onPress={() => navigation.navigate('Fleet')}
          />
          {counts?.hasRequests && (
            <ListRow icon="cash" title={t('requests.title')} onPress={() => navigation.navigate('MyRequests')} />
          )}
          <ListRow icon="stats-chart" title={t('earnings.title')} onPress={() => navigation.navigate('Earnings')} />
          <ListRow icon="time" title={t('history.title')} onPress={() => navigation.navigate('ShiftHistory')} />
          <ListRow
            icon="document-attach"
            title={t('documents.importTitle')}
            onPress={() => navigation.navigate('ImportDocument')}
          />
          <ListRow
            icon="folder"
            title={t('documents.filesTitle')}
            hint={counts?.fileCount ? t('more.localFiles', { count: counts.fileCount }) : null}
            onPress={() => navigation.navigate('Documents')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="settings"
            tone="neutral"
            title={t('settings.title')}
            hint={t('more.settingsHint')}
            onPress={() => navigation.navigate('Settings')}
          />
          <ListRow
            icon="shield-checkmark"
            tone="neutral"
            title={t('more.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
