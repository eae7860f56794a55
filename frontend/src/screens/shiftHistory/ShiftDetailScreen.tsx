import { widenToNeighbours } from '@hubmile/core/ifta/filing';
import { checkShifts } from '@hubmile/core/ifta/shiftChecks';
import type { Shift } from '@hubmile/core/records/shift';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { DeleteButton } from '../../components/base/DeleteButton';
import { Figure, FigureRow } from '../../components/figures/Figure';
import { HeroCard, RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { RouteMap } from '../../components/map/RouteMap';
import { LoadField } from '../../components/records/LoadField';
import { AsyncContent } from '../../components/states/AsyncContent';
import type { Executor } from '../../db/database';
import { findRecord } from '../../db/recordTables';
import { listShiftsInRange } from '../../db/repositories/shiftRepository';
import { findRecording } from '../../db/repositories/trackRepository';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../hooks/useApp';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { useRecordUpdate } from '../../hooks/useRecordUpdate';
import { formatElapsed, joinDetails, NO_VALUE } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { MilesBreakdown } from './MilesBreakdown';
import { ReadingsSheet } from './ReadingsSheet';

async function readShiftDetail(db: Executor, shiftId: string) {
  const shift = await findRecord(db, 'shift', shiftId);
  if (!shift) return null;
  const neighbours = await listShiftsInRange(db, widenToNeighbours({ from: shift.startDate, to: shift.startDate }));
  return {
    shift,
    findings: checkShifts(neighbours).filter(
      (finding) => finding.shift.id === shiftId && finding.kind !== 'pending_miles',
    ),
    hasQueuedPoints: (await findRecording(db, shiftId)) !== null,
  };
}

function ShiftActions({ shift }: { shift: Shift }) {
  const { t, formatNumber } = useLocale();
  const navigation = useNavigation();
  const { database, records } = useAccount();
  const { runAction: updateShift } = useAction(useRecordUpdate('shift', shift.id));
  const [isEditingReadings, setIsEditingReadings] = useState(false);
  const readings = [shift.startOdo, shift.endOdo].map((reading) =>
    reading === null ? NO_VALUE : formatNumber(reading, 1),
  );
  const hasReadings = shift.startOdo !== null || shift.endOdo !== null;

  function editReadings(): void {
    // A manual shift's miles come from its readings, so the two are edited together.
    if (shift.source === 'manual') navigation.navigate('OdometerEntry', { shiftId: shift.id });
    else setIsEditingReadings(true);
  }

  async function deleteShift(): Promise<void> {
    await database.write((db) => records.deleteRecords(db, 'shift', [shift.id]));
    navigation.goBack();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="speedometer"
          tone="neutral"
          title={t('history.unitAndOdometer')}
          hint={joinDetails(shift.unitNumber, hasReadings && readings.join(' → ')) || t('common.notSet')}
          onPress={editReadings}
        />
      </RowGroup>
      <LoadField value={shift.loadId} onChange={(loadId) => updateShift({ loadId })} />
      <DeleteButton label={t('history.delete')} message={t('history.deleteWarning')} onDelete={deleteShift} />
      {isEditingReadings && <ReadingsSheet shift={shift} onClose={() => setIsEditingReadings(false)} />}
    </>
  );
}

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>) {
  const { shiftId } = route.params;
  const { t, formatDate, formatTime, formatFixed, formatDistance } = useLocale();
  const updateShift = useRecordUpdate('shift', shiftId);
  const detail = useLiveQuery(useCallback((db) => readShiftDetail(db, shiftId), [shiftId]));

  return (
    <Screen title={t('shift.title')} hint={detail.data && formatDate(detail.data.shift.startDate)}>
      <AsyncContent value={detail}>
        {({ shift, findings, hasQueuedPoints }) => (
          <ScrollBody>
            <HeroCard>
              <Figure
                isOnHero
                variant="hero"
                label={t('history.totalMiles')}
                value={formatFixed(shift.totalMiles, 1)}
              />
              {shift.source === 'gps' && shift.endedAt !== null && (
                <FigureRow>
                  <Figure
                    isOnHero
                    variant="cardTitle"
                    label={t('history.started')}
                    value={formatTime(shift.startedAt)}
                  />
                  <Figure isOnHero variant="cardTitle" label={t('history.ended')} value={formatTime(shift.endedAt)} />
                  <Figure
                    isOnHero
                    variant="cardTitle"
                    label={t('shift.elapsed')}
                    value={formatElapsed(shift.endedAt - shift.startedAt)}
                  />
                </FigureRow>
              )}
            </HeroCard>
            {shift.state !== 'ended' && <Banner tone="info" message={t('history.stillOpen')} />}
            {findings.map(({ kind, miles }) => (
              <Banner key={kind} tone="warning" message={t(`checks.${kind}.hint`, { miles: formatDistance(miles) })} />
            ))}
            {findings.length > 0 && shift.state === 'ended' && (
              <Button
                variant="tinted"
                icon="checkmark-done"
                label={t('checks.markReviewed')}
                onPress={() => updateShift({ reviewed: true })}
              />
            )}
            <RouteMap shift={shift} />
            <MilesBreakdown shift={shift} hasQueuedPoints={hasQueuedPoints} />
            {shift.state === 'ended' && <ShiftActions shift={shift} />}
          </ScrollBody>
        )}
      </AsyncContent>
    </Screen>
  );
}
