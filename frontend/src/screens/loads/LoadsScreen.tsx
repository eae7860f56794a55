import { computeEarnings } from '@hubmile/core/earnings/earnings';
import { LOAD_STATUSES, type LoadStatus } from '@hubmile/core/records/load';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Button, type ButtonProps } from '../../components/base/Button';
import { Touchable } from '../../components/base/Touchable';
import { Chips } from '../../components/fields/Chips';
import { SearchField } from '../../components/fields/SearchField';
import { CardSeparator, RecordList } from '../../components/layout/RecordList';
import { Screen, Toolbar } from '../../components/layout/Screen';
import { LoadCard } from '../../components/records/LoadCard';
import { AsyncContent } from '../../components/states/AsyncContent';
import { NoMatches } from '../../components/states/NoMatches';
import { NoRecords } from '../../components/states/NoRecords';
import { countLoads, listLoadsWithMiles, type LoadWithMiles } from '../../db/repositories/loadRepository';
import { useListLimit } from '../../hooks/useListLimit';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';

function LoadListItem({ load }: { load: LoadWithMiles }) {
  const { t, formatDistance, formatMoney } = useLocale();
  const navigation = useNavigation();
  const { stops, miles, rateCents, status } = load;

  function describeProgress(): string {
    const doneCount = stops.filter((stop) => stop.done).length;
    const { revenuePerMileCents } = computeEarnings([{ revenueCents: rateCents, costCents: 0, miles }]);
    if (status === 'delivered' && revenuePerMileCents !== null) {
      return joinDetails(
        formatDistance(Math.round(miles)),
        rateCents > 0 && t('loads.perMile', { amount: formatMoney(revenuePerMileCents) }),
      );
    }
    return status === 'in_transit'
      ? t('loads.stopsDone', { done: doneCount, total: stops.length })
      : t('loads.stopCount', { count: stops.length });
  }

  return (
    <Touchable onPress={() => navigation.navigate('LoadDetail', { loadId: load.id })}>
      <LoadCard load={load} footnote={describeProgress()} />
    </Touchable>
  );
}

export function LoadsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [status, setStatus] = useState<LoadStatus | null>(null);
  const [searchText, setSearchText] = useState('');
  const { limit, extendLimit } = useListLimit();
  const list = useLiveQuery(
    useCallback(
      async (db) => ({
        totalCount: await countLoads(db),
        page: await listLoadsWithMiles(db, { status, searchText, limit }),
      }),
      [status, searchText, limit],
    ),
  );
  const totalCount = list.data?.totalCount ?? 0;
  const addAction: ButtonProps = {
    icon: 'add',
    label: t('common.add'),
    onPress: () => navigation.navigate('LoadEditor', {}),
  };
  const statusOptions = LOAD_STATUSES.map((value) => ({ value, label: t(`loads.status.${value}`) }));

  return (
    <Screen
      title={t('loads.title')}
      hint={totalCount > 0 ? t('loads.count', { count: totalCount }) : null}
      action={totalCount > 0 && <Button variant="tinted" {...addAction} />}
    >
      {totalCount > 0 && (
        <Toolbar>
          <SearchField value={searchText} onChange={setSearchText} placeholder={t('loads.searchPlaceholder')} />
          <Chips
            label={t('loads.statusLabel')}
            options={[{ value: null, label: t('common.all') }, ...statusOptions]}
            value={status}
            onChange={setStatus}
          />
        </Toolbar>
      )}
      <AsyncContent value={list}>
        {({ page }) => (
          <RecordList
            // A new filter starts at the top.
            key={`${status}:${searchText !== ''}`}
            data={page}
            renderItem={({ item }) => <LoadListItem load={item} />}
            ItemSeparatorComponent={CardSeparator}
            ListEmptyComponent={
              totalCount > 0 ? (
                <NoMatches />
              ) : (
                <NoRecords
                  icon="cube-outline"
                  title={t('loads.emptyTitle')}
                  hint={t('loads.emptyHint')}
                  action={addAction}
                />
              )
            }
            onEndReached={() => extendLimit(page.length)}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
