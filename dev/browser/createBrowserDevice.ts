import { AxiosError, getAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import type { Device } from '../../frontend/src/device/device';
import { expoFilePicker } from '../../frontend/src/device/expo/filePicker';
import { expoDeviceInfo } from '../../frontend/src/device/expo/info';
import { appLifecycle } from '../../frontend/src/device/expo/lifecycle';
import { expoPhotos } from '../../frontend/src/device/expo/photos';
import type { SecureStore } from '../../frontend/src/device/storage';
import type { AppLifecycle, NetworkMonitor } from '../../frontend/src/device/system';
import { createEmitter } from '../../frontend/src/utils/emitter';
import type { SimulatorStore } from '../simulator/simulatorStore';
import type { Truck } from '../simulator/truck';
import { browserFiles } from './browserFiles';
import { createBrowserSqlite } from './browserSqlite';
import type { SystemTray } from './systemTray';

function createNetworkMonitor(store: SimulatorStore): NetworkMonitor {
  const changes = createEmitter<boolean>();
  // `navigator.onLine` is false on a host with only loopback, so only its change events are trusted.
  addEventListener('online', () => store.setState({ isOffline: false }));
  addEventListener('offline', () => store.setState({ isOffline: true }));
  store.subscribe((state, previous) => {
    if (state.isOffline !== previous.isOffline) changes.emit(!state.isOffline);
  });
  return { isOnline: async () => !store.getState().isOffline, onChange: changes.subscribe };
}

function createSecureStore(store: SimulatorStore): SecureStore {
  async function unlockStorage(): Promise<Storage> {
    if (store.getState().isKeychainLocked) throw new Error('User interaction is not allowed');
    return localStorage;
  }
  return {
    getItem: async (key) => (await unlockStorage()).getItem(key),
    setItem: async (key, value) => (await unlockStorage()).setItem(key, value),
    deleteItem: async (key) => (await unlockStorage()).removeItem(key),
  };
}

/** Changing a permission on a phone means a trip to Settings, after which the app returns to the foreground. */
function createLifecycle(store: SimulatorStore): AppLifecycle {
  const changes = createEmitter<boolean>();
  appLifecycle.onChange(changes.emit);
  store.subscribe((state, previous) => {
    if (state.permissionAnswer !== previous.permissionAnswer) changes.emit(true);
  });
  return { ...appLifecycle, onChange: changes.subscribe };
}

/** Uses the real adapter for each library that works in Chromium, and a stand-in for the rest. */
export function createBrowserDevice(apiUrl: string, store: SimulatorStore, truck: Truck, tray: SystemTray): Device {
  const sendXhr = getAdapter('xhr');
  return {
    apiUrl,
    httpAdapter: (config) =>
      store.getState().isOffline
        ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
        : sendXhr(config),
    trackingClock: truck.clock,
    syncClock: Date,
    createUuid: randomUUID,
    reportError: (error) => console.error(error),
    info: expoDeviceInfo,
    lifecycle: createLifecycle(store),
    network: createNetworkMonitor(store),
    links: tray.links,
    sqlite: createBrowserSqlite(store),
    secureStore: createSecureStore(store),
    files: browserFiles,
    sharing: tray.sharing,
    photos: expoPhotos,
    filePicker: expoFilePicker,
    location: truck.location,
    notifications: tray.notifications,
  };
}
