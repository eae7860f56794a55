import type { ReimbursementRequest } from '@hubmile/core/records/request';
import type { i18n as I18n } from 'i18next';
import type { Device } from '../device/device';
import type { Unsubscribe } from '../device/system';
import { getFormatters } from '../i18n/formatters';
import { runBestEffort } from './failures';

const REQUEST_ID_PREFIX = 'request:';

interface Notifier {
  /** Asks for permission to notify. A refusal blocks nothing. */
  register(): Promise<void>;
  /** Calls `callback` when the user opens a message. */
  onMessage(callback: (message: { requestId: string }) => void): Unsubscribe;
}

export interface LocalNotifier extends Notifier {
  announceStatusChange(request: ReimbursementRequest): Promise<void>;
}

/** Raises notifications on the device; there is no push service. */
export function createLocalNotifier(device: Device, i18n: I18n): LocalNotifier {
  return {
    register: () => runBestEffort(device, device.notifications.requestPermission(i18n.t('common.notificationChannel'))),

    onMessage: (callback) =>
      device.notifications.onTap((id) => {
        if (id.startsWith(REQUEST_ID_PREFIX)) callback({ requestId: id.slice(REQUEST_ID_PREFIX.length) });
      }),

    announceStatusChange({ id, status, amountCents, vendor, reason }) {
      const title = i18n.t('requests.notificationTitle', { status: i18n.t(`requests.status.${status}`) });
      const body = [getFormatters(i18n.language).formatMoney(amountCents), vendor, reason].filter(Boolean).join(' · ');
      return runBestEffort(
        device,
        device.notifications.schedule({ id: REQUEST_ID_PREFIX + id, title, body, delaySeconds: 0 }),
      );
    },
  };
}
