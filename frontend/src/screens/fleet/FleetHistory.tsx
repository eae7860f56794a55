import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { fetchSharedLoads } from '../../api/fleetApi';
import { fetchFleetRequests } from '../../api/requestsApi';
import { Chips } from '../../components/fields/Chips';
import { SelectField } from '../../components/fields/SelectField';
import { Toolbar } from '../../components/layout/Screen';
import { LoadCard } from '../../components/records/LoadCard';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useMembers } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';
import { useServerList } from '../../hooks/useServerQuery';
import { FleetRequestCard } from './FleetRequestCard';
import { ServerList } from './ServerList';

const HISTORY_KINDS = ['decidedRequests', 'sharedLoads'] as const;

export function FleetHistory() {
  const { t } = useLocale();
  const [kind, setKind] = useState<(typeof HISTORY_KINDS)[number]>('decidedRequests');
  const [chosenDriver, setChosenDriver] = useState<{ value: string; label: string }>();
  const driverId = chosenDriver?.value;
  const members = useMembers().data ?? [];
  const decidedRequests = useServerList(['decided', driverId], (send, params) =>
    fetchFleetRequests(send, { ...params, status: 'decided', driverId }),
  );
  const sharedLoads = useServerList(['loads', driverId], (send, params) =>
    fetchSharedLoads(send, { ...params, driverId }),
  );

  // Former members are known only from their history.
  const historyDrivers = [...(decidedRequests.data ?? []), ...(sharedLoads.data ?? [])].flatMap((item) =>
    item.driverId ? { value: item.driverId, label: item.driverName } : [],
  );
  const drivers = uniqBy(
    [
      ...members.map(({ id, displayName }) => ({ value: id, label: displayName })),
      ...historyDrivers,
      ...(chosenDriver ? [chosenDriver] : []),
    ],
    (driver) => driver.value,
  );
  const emptyState: EmptyStateProps = {
    icon: 'time-outline',
    title: t('fleet.historyEmptyTitle'),
    hint: t('fleet.historyEmptyHint'),
  };

  return (
    <>
      <Toolbar>
        <Chips
          label={t('common.history')}
          options={HISTORY_KINDS.map((value) => ({ value, label: t(`fleet.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <SelectField
          label={t('fleet.role.driver')}
          hidesLabel
          icon="person-outline"
          options={[{ value: '', label: t('fleet.allDrivers') }, ...drivers]}
          value={driverId ?? ''}
          onChange={(id) => setChosenDriver(drivers.find((driver) => driver.value === id))}
        />
      </Toolbar>
      {kind === 'decidedRequests' && (
        <ServerList
          list={decidedRequests}
          renderCard={(request) => <FleetRequestCard key={request.id} request={request} />}
          emptyState={emptyState}
        />
      )}
      {kind === 'sharedLoads' && (
        <ServerList
          list={sharedLoads}
          renderCard={(load) => <LoadCard load={load} footnote={load.driverName} />}
          emptyState={emptyState}
        />
      )}
    </>
  );
}
