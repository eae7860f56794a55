import type { Fix } from '@hubmile/core/mileage/fixFilters';
import type { Shift } from '@hubmile/core/records/shift';
import { millisecondsInMinute, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { i18n as I18n } from 'i18next';
import type { Device } from '../../device/device';
import { runBestEffort } from '../failures';

const MIN_DRIVING_SPEED_MPS = 10;
const DELAYS_SECONDS = {
  noFixes: 15 * secondsInMinute,
  longPause: 45 * secondsInMinute,
  longShift: 16 * secondsInHour,
  storageFailed: 0,
  endedElsewhere: 0,
};

type ReminderName = keyof typeof DELAYS_SECONDS;

/** Reminders are scheduled ahead, so they fire even after the system kills the app. A failure never stops tracking. */
export function createReminders(device: Device, i18n: I18n) {
  let lastHandledFix: { isDriving: boolean; at: number } | null = null;

  function scheduleReminder(name: ReminderName, elapsedSeconds = 0): Promise<void> {
    const notification = {
      id: `shift:${name}`,
      title: i18n.t(`tracking.reminders.${name}.title`),
      body: i18n.t(`tracking.reminders.${name}.body`),
      delaySeconds: Math.max(0, DELAYS_SECONDS[name] - elapsedSeconds),
    };
    return runBestEffort(device, device.notifications.schedule(notification));
  }

  function cancelReminder(name: ReminderName): Promise<void> {
    return runBestEffort(device, device.notifications.cancel(`shift:${name}`));
  }

  return {
    scheduleReminder,

    /** A parked truck sends no fixes, so only silence after driving speed means that tracking has stopped. */
    async handleFix({ speedMps, at }: Fix): Promise<void> {
      const isDriving = (speedMps ?? 0) > MIN_DRIVING_SPEED_MPS;
      // Android limits the total running time of background jobs, so most fixes skip the system call.
      if (lastHandledFix?.isDriving === isDriving && at - lastHandledFix.at < millisecondsInMinute) return;
      lastHandledFix = { isDriving, at };
      await (isDriving ? scheduleReminder('noFixes') : cancelReminder('noFixes'));
    },

    async handleStateChange(shift: Shift | null): Promise<void> {
      lastHandledFix = null;
      await Promise.all([cancelReminder('noFixes'), cancelReminder('longPause'), cancelReminder('longShift')]);
      if (!shift || shift.state === 'ended') return;
      if (shift.state === 'paused') await scheduleReminder('longPause');
      const elapsedSeconds = Math.round((device.trackingClock.now() - shift.startedAt) / 1000);
      if (elapsedSeconds < DELAYS_SECONDS.longShift) await scheduleReminder('longShift', elapsedSeconds);
    },
  };
}
