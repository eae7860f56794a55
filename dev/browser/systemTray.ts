import { createStore } from 'zustand/vanilla';
import type { FileReference, Sharing } from '../../frontend/src/device/files';
import type { LocalNotification, LocalNotifications } from '../../frontend/src/device/notifications';
import type { Clock, Links } from '../../frontend/src/device/system';
import { createEmitter } from '../../frontend/src/utils/emitter';

const POLL_INTERVAL_MS = 500;

export type SystemTray = ReturnType<typeof createSystemTray>;

/** Stands in for the parts of the phone outside the app: notifications, the share sheet and links. */
export function createSystemTray(clock: Clock) {
  const store = createStore<{ shown: Omit<LocalNotification, 'delaySeconds'>[] }>(() => ({ shown: [] }));
  const scheduled = new Map<string, LocalNotification & { dueAt: number }>();
  const taps = createEmitter<string>();
  const incomingLinks = createEmitter<string>();

  function dismissNotification(id: string): void {
    store.setState(({ shown }) => ({ shown: shown.filter((notification) => notification.id !== id) }));
  }

  function showNotification(id: string, title: string, body: string): void {
    dismissNotification(id);
    store.setState(({ shown }) => ({ shown: [{ id, title, body }, ...shown] }));
  }

  setInterval(() => {
    for (const { id, title, body, dueAt } of scheduled.values()) {
      if (dueAt > clock.now()) continue;
      scheduled.delete(id);
      showNotification(id, title, body);
    }
  }, POLL_INTERVAL_MS);

  async function downloadFile({ uri, name }: FileReference): Promise<void> {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  }

  const notifications: LocalNotifications = {
    requestPermission: () => Promise.resolve(),
    schedule: async (notification) =>
      void scheduled.set(notification.id, { ...notification, dueAt: clock.now() + notification.delaySeconds * 1000 }),
    cancel: async (id) => void scheduled.delete(id),
    onTap: taps.subscribe,
  };
  const sharing: Sharing = {
    openFile: downloadFile,
    shareFile: downloadFile,
    shareText: async (text) => showNotification('share', 'Shared text', text),
  };
  const links: Links = {
    onLink: incomingLinks.subscribe,
    openSettings: async () =>
      showNotification('settings', 'Phone settings', 'Change the location permission in this panel.'),
  };

  function tapNotification(id: string): void {
    dismissNotification(id);
    taps.emit(id);
  }

  return { store, notifications, sharing, links, tapNotification, openLink: incomingLinks.emit };
}
