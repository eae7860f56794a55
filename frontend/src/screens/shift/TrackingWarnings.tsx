import type { DropReason } from '@hubmile/core/mileage/odometer';
import { useStore } from 'zustand';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { useApp } from '../../hooks/useApp';
import { useLocale } from '../../hooks/useLocale';
import { LocationRefusalBanner } from './LocationRefusalBanner';

/** Says why an active shift is not counting miles, if it is not. */
export function TrackingWarnings({ dropReason }: { dropReason: DropReason | null }) {
  const { t } = useLocale();
  const {
    services: { device, tracking },
    stores,
  } = useApp();
  const { locationProblem, hasStorageFailed } = useStore(stores.trackingHealth);

  async function restartTracking(): Promise<void> {
    await device.location.requestAccess();
    await tracking.reconcile();
  }

  if (hasStorageFailed) return <Banner tone="danger" message={t('tracking.reminders.storageFailed.body')} />;
  if (locationProblem) {
    return (
      <>
        {locationProblem === 'start_failed' ? (
          <Banner tone="danger" message={t('shift.startFailed')} />
        ) : (
          <LocationRefusalBanner refusal={locationProblem} />
        )}
        <Button variant="tinted" icon="refresh" label={t('shift.restartTracking')} onPress={restartTracking} />
      </>
    );
  }
  if (dropReason === 'ahead_of_clock') return <Banner tone="warning" message={t('shift.clockWrong')} />;
  return dropReason && <Banner tone="warning" message={t('shift.weakSignal')} />;
}
