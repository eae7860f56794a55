import type { AxiosAdapter } from 'axios';
import type { FileStore, Sharing } from './files';
import type { LocationProvider } from './location';
import type { LocalNotifications } from './notifications';
import type { FilePicker, Photos } from './pickers';
import type { SecureStore, SqliteDriver } from './storage';
import type { AppLifecycle, Clock, DeviceInfo, Links, NetworkMonitor } from './system';

/** Everything outside the app's own code. An entry point supplies it. */
export interface Device {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** For fixes, shifts and "today". */
  trackingClock: Clock;
  /** For sync stamps and retries. */
  syncClock: Clock;
  createUuid: () => string;
  /** Receives failures that no caller can handle. */
  reportError: (error: unknown) => void;
  info: DeviceInfo;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  links: Links;
  sqlite: SqliteDriver;
  secureStore: SecureStore;
  files: FileStore;
  sharing: Sharing;
  photos: Photos;
  filePicker: FilePicker;
  location: LocationProvider;
  notifications: LocalNotifications;
}
