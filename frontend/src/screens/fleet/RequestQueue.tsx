import { getMonthRange } from '@hubmile/core/calendar/calendarDate';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { fetchFleetRequests } from '../../api/requestsApi';
import { StatTiles } from '../../components/figures/StatTiles';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Column } from '../../components/layout/Stack';
import { useToday } from '../../hooks/useClock';
import { useManagedFleet } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';
import { useServerList } from '../../hooks/useServerQuery';
import { NO_VALUE } from '../../i18n/formatters';
import { FleetRequestCard } from './FleetRequestCard';
import { ServerList } from './ServerList';
import { useApprovedRequests } from './useApprovedRequests';

function QueueTotals() {
  const { t, formatMoney } = useLocale();
  const navigation = useNavigation();
  const pendingCents = useManagedFleet().data?.pendingCents;
  const approved = useApprovedRequests(getMonthRange(useToday())).data;
  return (
    <Column>
      <StatTiles
        stats={[
          {
            icon: 'time',
            tone: 'warning',
            label: t('requests.status.pending'),
            value: pendingCents === undefined ? NO_VALUE : formatMoney(pendingCents),
          },
          {
            icon: 'checkmark-circle',
            tone: 'success',
            label: t('fleet.approvedThisMonth'),
            value: approved ? formatMoney(sumBy(approved, (request) => request.amountCents)) : NO_VALUE,
          },
        ]}
      />
      <RowGroup>
        <ListRow icon="cash" tone="success" title={t('payroll.title')} onPress={() => navigation.navigate('Payroll')} />
      </RowGroup>
    </Column>
  );
}

export function RequestQueue() {
  const { t } = useLocale();
  const queue = useServerList(['pending'], (send, params) =>
    fetchFleetRequests(send, { ...params, status: 'pending' }),
  );
  return (
    <ServerList
      list={queue}
      header={<QueueTotals />}
      renderCard={(request) => <FleetRequestCard key={request.id} request={request} />}
      emptyState={{
        icon: 'checkmark-done-outline',
        title: t('fleet.queueEmptyTitle'),
        hint: t('fleet.queueEmptyHint'),
      }}
    />
  );
}
