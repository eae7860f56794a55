import { getAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import type { Device } from '../device';
import { expoFilePicker } from './filePicker';
import { expoFiles } from './files';
import { expoDeviceInfo } from './info';
import { appLifecycle } from './lifecycle';
import { createExpoLinks } from './links';
import { expoLocation } from './location';
import { expoNetwork } from './network';
import { expoNotifications } from './notifications';
import { expoPhotos } from './photos';
import { expoSecureStore } from './secureStore';
import { expoSharing } from './sharing';
import { expoSqlite } from './sqlite';

export function createExpoDevice(apiUrl: string | undefined): Device {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  return {
    apiUrl,
    // Expo's fetch rejects React Native's { uri, name, type } upload parts.
    httpAdapter: getAdapter('xhr'),
    trackingClock: Date,
    syncClock: Date,
    createUuid: randomUUID,
    reportError: (error) => console.error(error),
    info: expoDeviceInfo,
    lifecycle: appLifecycle,
    network: expoNetwork,
    links: createExpoLinks(),
    sqlite: expoSqlite,
    secureStore: expoSecureStore,
    files: expoFiles,
    sharing: expoSharing,
    photos: expoPhotos,
    filePicker: expoFilePicker,
    location: expoLocation,
    notifications: expoNotifications,
  };
}
