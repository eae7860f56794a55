import type { JurisdictionResolver } from '@hubmile/core/jurisdictions/resolver';
import type { i18n as I18n } from 'i18next';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { listRecordings } from '../../db/repositories/trackRepository';
import type { Device } from '../../device/device';
import type { LocationRefusal } from '../../device/location';
import { createEmitter } from '../../utils/emitter';
import type { AccountStorages } from '../accountStorage';
import type { DeviceSettings } from '../deviceSettings';
import { runLookup } from './lookup';
import type { TrackingTransaction } from './recordBatch';
import { createReminders } from './reminders';

export interface TrackingDependencies {
  device: Device;
  i18n: I18n;
  settings: DeviceSettings;
  storages: AccountStorages;
  loadResolver: () => Promise<JurisdictionResolver>;
}

/** Why an active shift is not counting miles. */
interface TrackingHealth {
  locationProblem: LocationRefusal | 'start_failed' | null;
  hasStorageFailed: boolean;
}

export type TrackingContext = ReturnType<typeof createTrackingContext>;

/** What the parts of the tracking service share. */
export function createTrackingContext(dependencies: TrackingDependencies) {
  const { device, i18n, settings, storages, loadResolver } = dependencies;
  const lookups = createEmitter();

  /** Runs `work` on the recording account, or else the signed-in one. Returns `null` when there is neither. */
  async function runTransaction<Result>(
    work: (transaction: TrackingTransaction) => Promise<Result>,
    mode: 'read' | 'write' = 'write',
  ): Promise<Result | null> {
    const { deviceId, recordingUserId, signedInUserId } = await settings.getSettings();
    const userId = recordingUserId ?? signedInUserId;
    if (!userId) return null;
    const { database, records } = storages.getStorage(userId);
    return database[mode]((db) => work({ db, records, deviceId, nowMs: device.trackingClock.now() }));
  }

  /** Points taken offline wait for a connection, unless the driver asks to resolve them. */
  async function findResolver({ ignoresNetwork = false } = {}): Promise<JurisdictionResolver | null> {
    const recordings = await runTransaction(({ db }) => listRecordings(db), 'read');
    return recordings?.length && (ignoresNetwork || (await device.network.isOnline())) ? loadResolver() : null;
  }

  async function lookUpJurisdictions(options?: { ignoresNetwork: boolean }): Promise<void> {
    const resolver = await findResolver(options);
    await runTransaction((transaction) => runLookup(transaction, resolver));
    if (resolver) lookups.emit();
  }

  return {
    ...dependencies,
    /** Serializes operations: the system calls the location task again before the previous call has finished. */
    enqueue: pLimit(1),
    health: createStore<TrackingHealth>(() => ({ locationProblem: null, hasStorageFailed: false })),
    reminders: createReminders(device, i18n),
    onLookup: lookups.subscribe,
    runTransaction,
    findResolver,
    lookUpJurisdictions,
  };
}
