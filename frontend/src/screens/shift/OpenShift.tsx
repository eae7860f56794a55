import { addMeasuredMiles, buildShiftMiles } from '@hubmile/core/mileage/shiftMiles';
import type { Shift } from '@hubmile/core/records/shift';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Figure } from '../../components/figures/Figure';
import { HeroCard } from '../../components/layout/Card';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { RouteMap } from '../../components/map/RouteMap';
import { LoadSheet } from '../../components/records/LoadField';
import { useRecordLabels } from '../../components/records/useRecordLabels';
import { Skeleton } from '../../components/states/Skeleton';
import { findRecord } from '../../db/recordTables';
import { findRecording } from '../../db/repositories/trackRepository';
import type { LocationRefusal } from '../../device/location';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/formatters';
import { EndShiftSheet } from './EndShiftSheet';
import { LiveFigures } from './LiveFigures';
import { LocationRefusalBanner } from './LocationRefusalBanner';
import { MilesBars } from './MilesBars';
import { ShiftStateBadge } from './ShiftStateBadge';
import { TrackingWarnings } from './TrackingWarnings';

function LiveProgress({ shift, children }: { shift: Shift; children: ReactNode }) {
  const { t, formatFixed } = useLocale();
  const isOnline = useIsOnline();
  const { data: recording } = useLiveQuery(useCallback((db) => findRecording(db, shift.id), [shift.id]));
  if (!recording) return <Skeleton />;

  // Between lookups, new miles are shown under the last known jurisdiction. Offline, they are Pending.
  const queuedJurisdiction = isOnline ? recording.lastJurisdiction : null;
  const { miles, totalMiles } = buildShiftMiles(
    addMeasuredMiles(recording.resolvedMiles, queuedJurisdiction, recording.queuedMiles),
  );
  return (
    <>
      {shift.state === 'active' ? (
        <TrackingWarnings dropReason={recording.dropReason} />
      ) : (
        <Banner tone="warning" icon="pause" message={t('shift.pausedHint')} />
      )}
      <HeroCard>
        <Figure isOnHero variant="display" label={t('shift.milesThisShift')} value={formatFixed(totalMiles, 1)} />
        <LiveFigures shift={shift} recording={recording} isOnline={isOnline} />
      </HeroCard>
      {!isOnline && <Banner tone="info" icon="cloud-offline" message={t('shift.offlineHint')} />}
      <RouteMap shift={shift} position={recording.odometer.anchor} />
      {children}
      <MilesBars rows={miles} />
    </>
  );
}

/** A shift that this device is recording. */
export function OpenShift({ shift, hasSecondOpenShift }: { shift: Shift; hasSecondOpenShift: boolean }) {
  const { t } = useLocale();
  const { getLoadTitle } = useRecordLabels();
  const navigation = useNavigation();
  const {
    services: { tracking },
    stores,
  } = useApp();
  const isInterrupted = useStore(stores.trackingHealth, (health) => health.locationProblem !== null);
  const { data: load } = useLiveQuery(useCallback((db) => findRecord(db, 'load', shift.loadId), [shift.loadId]));
  const [openSheet, setOpenSheet] = useState<'end' | 'switchLoad' | null>(null);
  const [resumeRefusal, setResumeRefusal] = useState<LocationRefusal | null>(null);
  const { runAction: switchLoad } = useAction(
    (loadId: string | null) => loadId !== shift.loadId && tracking.switchLoad(loadId),
  );
  const isActive = shift.state === 'active';

  return (
    <Screen
      title={t('shift.title')}
      hint={joinDetails(
        shift.unitNumber && t('common.unitNumbered', { number: shift.unitNumber }),
        load && getLoadTitle(load),
      )}
      action={<ShiftStateBadge state={isInterrupted ? 'interrupted' : shift.state} />}
    >
      <ScrollBody>
        {hasSecondOpenShift && <Banner tone="warning" message={t('shift.secondOpenShift')} />}
        {resumeRefusal && <LocationRefusalBanner refusal={resumeRefusal} />}
        <LiveProgress shift={shift}>
          <Row align="stretch">
            <Button
              variant="tinted"
              grows
              icon="water"
              label={t('shift.fuelStop')}
              onPress={() => navigation.navigate('ExpenseEditor', {})}
            />
            {isActive && (
              <Button
                variant="tinted"
                grows
                icon="swap-horizontal"
                label={t('shift.switchLoad')}
                onPress={() => setOpenSheet('switchLoad')}
              />
            )}
          </Row>
        </LiveProgress>
      </ScrollBody>
      <Footer>
        {isActive ? (
          <Button variant="outline" isLarge grows icon="pause" label={t('shift.pause')} onPress={tracking.pauseShift} />
        ) : (
          <Button
            isLarge
            grows
            icon="play"
            label={t('shift.resume')}
            onPress={async () => setResumeRefusal(await tracking.resumeShift())}
          />
        )}
        <Button
          variant={isActive ? 'solid' : 'outline'}
          isLarge
          grows
          icon="stop"
          label={t('shift.end')}
          onPress={() => setOpenSheet('end')}
        />
      </Footer>
      {openSheet === 'end' && <EndShiftSheet shift={shift} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'switchLoad' && (
        <LoadSheet
          title={t('shift.nextLoad')}
          value={shift.loadId}
          onChange={switchLoad}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
