import { useEffect, useState } from 'react';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { Screen, Toolbar } from '../../components/layout/Screen';
import { useAccount, useUser } from '../../hooks/useApp';
import { useManagedFleet } from '../../hooks/useFleet';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { MyRequestList } from '../requests/MyRequestsScreen';
import { FleetHistory } from './FleetHistory';
import { FleetMembers } from './FleetMembers';
import { LeaveFleetButton } from './LeaveFleetButton';
import { NoFleet } from './NoFleet';
import { RequestQueue } from './RequestQueue';

const SECTIONS = { requests: RequestQueue, history: FleetHistory, members: FleetMembers };
const SECTION_NAMES = ['requests', 'history', 'members'] as const;

function ManagerView() {
  const { t } = useLocale();
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('requests');
  const Section = SECTIONS[sectionName];
  return (
    <>
      <Toolbar>
        <SegmentedControl
          label={t('fleet.title')}
          options={SECTION_NAMES.map((value) => ({ value, label: t(`fleet.section.${value}`) }))}
          value={sectionName}
          onChange={setSectionName}
        />
      </Toolbar>
      <Section />
    </>
  );
}

export function FleetScreen() {
  const { t } = useLocale();
  const { sync } = useAccount();
  const { fleetName, fleetRole } = useUser();
  const fleet = useManagedFleet().data;
  useEffect(() => void sync.syncNow(), [sync]);

  return (
    <Screen
      title={fleetName ?? t('fleet.title')}
      hint={joinDetails(
        fleet && t('fleet.memberCount', { count: fleet.memberCount }),
        fleetRole && t(`fleet.yourRole.${fleetRole}`),
      )}
    >
      {fleetRole === null && <NoFleet />}
      {fleetRole === 'driver' && <MyRequestList footer={<LeaveFleetButton />} />}
      {fleetRole === 'manager' && <ManagerView />}
    </Screen>
  );
}
