import { findOpenShiftOfDevice } from '../../db/repositories/shiftRepository';
import type { LocationAccess, LocationRefusal } from '../../device/location';
import type { TrackingContext } from './trackingContext';

/** A lapsed "allow once" or a dismissed dialog reads as undetermined, and can be requested again. */
export function getLocationRefusal(access: LocationAccess): LocationRefusal | null {
  if (access === 'granted') return null;
  return access === 'undetermined' ? 'denied' : access;
}

async function startLocationUpdates({ device, i18n, health }: TrackingContext): Promise<void> {
  // Android refuses to start updates from the background; the next foregrounding reconciles again.
  if (!device.lifecycle.isForeground()) return;
  try {
    const locationProblem = getLocationRefusal(await device.location.getAccess());
    if (!locationProblem)
      await device.location.startUpdates({
        title: i18n.t('tracking.notice.title'),
        body: i18n.t('tracking.notice.body'),
      });
    health.setState({ locationProblem });
  } catch (error) {
    health.setState({ locationProblem: 'start_failed' });
    device.reportError(error);
  }
}

/**
 * Makes the location task match the database: running exactly while this device has an active shift.
 * The system reports only whether the task is registered, not whether it runs, so it is always started again.
 */
export async function reconcileLocationUpdates(context: TrackingContext): Promise<{ wasRecordingReleased: boolean }> {
  const { device, settings, health, runTransaction } = context;
  const shift = await runTransaction(({ db, deviceId }) => findOpenShiftOfDevice(db, deviceId), 'read');
  if (shift?.state === 'active') {
    await startLocationUpdates(context);
  } else {
    await device.location.stopUpdates();
    health.setState({ locationProblem: null });
  }

  const wasRecordingReleased = !shift && (await settings.getSettings()).recordingUserId !== null;
  if (wasRecordingReleased) await settings.updateSettings({ recordingUserId: null });
  return { wasRecordingReleased };
}
