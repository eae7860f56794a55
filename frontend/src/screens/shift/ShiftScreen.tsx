import { partition } from 'es-toolkit';
import { Screen } from '../../components/layout/Screen';
import { AsyncContent } from '../../components/states/AsyncContent';
import { listOpenShifts } from '../../db/repositories/shiftRepository';
import { useDeviceId } from '../../hooks/useApp';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { IdleShift } from './IdleShift';
import { OpenShift } from './OpenShift';
import { RemoteShift } from './RemoteShift';

export function ShiftScreen() {
  const { t } = useLocale();
  const deviceId = useDeviceId();
  const openShifts = useLiveQuery(listOpenShifts);
  const [[ownShift], [remoteShift]] = partition(openShifts.data ?? [], (shift) => shift.deviceId === deviceId);

  if (ownShift) return <OpenShift key={ownShift.id} shift={ownShift} hasSecondOpenShift={remoteShift !== undefined} />;
  if (remoteShift) return <RemoteShift shift={remoteShift} />;
  return (
    <Screen title={t('shift.title')} hint={openShifts.data && t('shift.idleHint')}>
      <AsyncContent value={openShifts}>{() => <IdleShift />}</AsyncContent>
    </Screen>
  );
}
