import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { Touchable } from '../../components/base/Touchable';
import { CardSeparator, RecordList } from '../../components/layout/RecordList';
import { Screen } from '../../components/layout/Screen';
import { RequestCard } from '../../components/records/RequestCard';
import { useRecordLabels } from '../../components/records/useRecordLabels';
import { AsyncContent } from '../../components/states/AsyncContent';
import { NoRecords } from '../../components/states/NoRecords';
import { listDriverRequests } from '../../db/repositories/requestRepository';
import { useListLimit } from '../../hooks/useListLimit';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { SPACING } from '../../theme/tokens';

export function MyRequestList({ footer }: { footer?: ReactElement }) {
  const { t } = useLocale();
  const { getExpenseTitle } = useRecordLabels();
  const navigation = useNavigation();
  const { state } = useSyncSummary();
  const { limit, extendLimit } = useListLimit();
  const list = useLiveQuery(useCallback((db) => listDriverRequests(db, { limit }), [limit]));

  return (
    <AsyncContent value={list}>
      {(ownRequests) => (
        <RecordList
          data={ownRequests}
          renderItem={({ item }) => (
            <Touchable onPress={() => navigation.navigate('RequestDetail', { requestId: item.id })}>
              <RequestCard request={item} title={getExpenseTitle(item)} />
            </Touchable>
          )}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={
            state === 'offline' ? (
              <Banner tone="warning" icon="cloud-offline" message={t('common.offlineStale')} />
            ) : null
          }
          ListEmptyComponent={
            <NoRecords icon="cash-outline" title={t('requests.emptyTitle')} hint={t('requests.emptyHint')} />
          }
          ListFooterComponent={footer}
          ListFooterComponentStyle={{ paddingTop: SPACING.section }}
          onEndReached={() => extendLimit(ownRequests.length)}
        />
      )}
    </AsyncContent>
  );
}

export function MyRequestsScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('requests.title')}>
      <MyRequestList />
    </Screen>
  );
}
