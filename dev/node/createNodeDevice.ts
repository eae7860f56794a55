import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { getAdapter } from 'axios';
import { asyncNoop, noop } from 'es-toolkit';
import type { Device } from '../../frontend/src/device/device';
import { createNodeFiles } from './nodeFiles';
import { createNodeSqlite } from './nodeSqlite';

function rejectWithoutUser(): Promise<never> {
  return Promise.reject(new Error('The Node device has no user interface'));
}

/** A headless device that is online, in the foreground and allowed to use location. `directory` holds its files. */
export function createNodeDevice(directory: string, overrides: Partial<Device> = {}): Device {
  const secrets = new Map<string, string>();
  return {
    apiUrl: '',
    httpAdapter: getAdapter('http'),
    trackingClock: Date,
    syncClock: Date,
    createUuid: randomUUID,
    reportError: console.error,
    info: {
      getDescription: () => ({
        osName: 'Node',
        osVersion: process.version,
        model: '',
        appVersion: '',
        timeZone: 'America/Chicago',
      }),
      getLanguageCode: () => 'en',
    },
    lifecycle: { isForeground: () => true, onChange: () => noop },
    network: { isOnline: async () => true, onChange: () => noop },
    links: { onLink: () => noop, openSettings: rejectWithoutUser },
    sqlite: createNodeSqlite(),
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    files: createNodeFiles({ documents: join(directory, 'documents'), cache: join(directory, 'cache') }),
    sharing: { openFile: rejectWithoutUser, shareFile: rejectWithoutUser, shareText: rejectWithoutUser },
    photos: {
      requestCameraPermission: rejectWithoutUser,
      pickPhoto: rejectWithoutUser,
      getPendingPhoto: async () => null,
      encodeJpeg: rejectWithoutUser,
    },
    filePicker: { pickFile: rejectWithoutUser },
    location: {
      getAccess: async () => 'granted',
      requestAccess: async () => 'granted',
      startUpdates: asyncNoop,
      stopUpdates: asyncNoop,
      getCurrentFix: async () => null,
    },
    notifications: { requestPermission: asyncNoop, schedule: asyncNoop, cancel: asyncNoop, onTap: () => noop },
    ...overrides,
  };
}
