import type { Shift } from '@hubmile/core/records/shift';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { Figure } from '../../components/figures/Figure';
import { HeroCard } from '../../components/layout/Card';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { useAccount, useConfirmation } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { endRemoteShift } from '../../services/tracking/shiftTransitions';
import { MilesBars } from './MilesBars';
import { ShiftStateBadge } from './ShiftStateBadge';

/** A shift that another device is recording. It is read-only here, except to end it for a lost phone. */
export function RemoteShift({ shift }: { shift: Shift }) {
  const { t, formatFixed, formatDayAndTime } = useLocale();
  const { device, database, records } = useAccount();
  const requestConfirmation = useConfirmation();

  async function endShift(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('shift.endTitle'),
      message: t('shift.endRemoteWarning'),
      confirmLabel: t('shift.end'),
      isDestructive: true,
    });
    if (isConfirmed) await database.write((db) => endRemoteShift(db, records, shift.id, device.trackingClock.now()));
  }

  return (
    <Screen title={t('shift.title')} action={<ShiftStateBadge state={shift.state} />}>
      <ScrollBody>
        <Banner tone="info" icon="phone-portrait-outline" message={t('shift.remoteHint')} />
        <HeroCard>
          <Figure
            isOnHero
            variant="display"
            label={t('shift.milesThisShift')}
            value={formatFixed(shift.totalMiles, 1)}
          />
          <Figure isOnHero label={t('history.started')} value={formatDayAndTime(shift.startedAt)} />
        </HeroCard>
        <MilesBars rows={shift.miles} />
      </ScrollBody>
      <Footer>
        <Button variant="outline" isLarge grows label={t('shift.endRemote')} onPress={endShift} />
      </Footer>
    </Screen>
  );
}
