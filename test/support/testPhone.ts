import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AxiosError, getAdapter } from 'axios';
import { chunk, mapValues, pick } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { createNodeDevice } from '../../dev/node/createNodeDevice';
import { createNodeFiles } from '../../dev/node/nodeFiles';
import { lastTrackingValue } from '../../frontend/src/db/accountValues';
import { findRecord } from '../../frontend/src/db/recordTables';
import { expenseFormSchema, readExpenseSource, saveExpense } from '../../frontend/src/screens/expenses/expenseForm';
import { createServices } from '../../frontend/src/services/createServices';
import { RECEIPT_BYTES } from './api';
import { START_MS } from './driving';

export function failWithNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Fails as a proxy does, with a body that is not the API's. */
export function failWithStatus(status: number): never {
  throw new AxiosError('Failed', '', undefined, undefined, { status, data: '<html>' });
}

function createControlledDevice(apiUrl: string, directories, state) {
  const base = createNodeDevice(directories.documents);
  const sendHttp = getAdapter('http');
  const guardKeychain =
    (method) =>
    (...args) =>
      state.isKeychainLocked ? Promise.reject(new Error('locked')) : method(...args);
  return {
    ...base,
    apiUrl,
    async httpAdapter(config) {
      if (!state.isOnline) failWithNetworkError();
      state.requests.push(pick(config, ['url', 'data']));
      return state.interceptRequest(config, () => sendHttp({ ...config, proxy: false }));
    },
    trackingClock: { now: () => state.nowMs },
    syncClock: { now: () => Date.now() + state.clockErrorMs },
    reportError: (error) => state.reportedErrors.push(error),
    network: { ...base.network, isOnline: async () => state.isOnline },
    secureStore: mapValues(base.secureStore, guardKeychain),
    files: createNodeFiles(directories),
    photos: {
      ...base.photos,
      async encodeJpeg(uri) {
        const copyUri = (await base.files.createTemporaryFile(randomUUID())).close();
        await copyFile(uri, copyUri);
        return copyUri;
      },
    },
    location: {
      getAccess: async () => state.locationAccess,
      requestAccess: async () => state.locationAccess,
      startUpdates: async () => void Object.assign(state, { isTracking: true }),
      stopUpdates: async () => void Object.assign(state, { isTracking: false }),
      getCurrentFix: async () => state.currentFix,
    },
    notifications: {
      ...base.notifications,
      async schedule(notification) {
        if (notification.delaySeconds > 0) state.scheduled[notification.id] = notification.delaySeconds;
        else state.shown.push(notification.title);
      },
      cancel: async (id) => void Reflect.deleteProperty(state.scheduled, id),
    },
  };
}

/** The app's real services on real SQLite, with a device whose behaviour the test sets through `state`. */
export async function createTestPhone(apiUrl: string, user?: { credentials: object }) {
  const root = await mkdtemp(join(tmpdir(), 'hubmile-'));
  const directories = { documents: join(root, 'documents'), cache: join(root, 'cache') };
  const state = {
    nowMs: START_MS,
    clockErrorMs: 0,
    isOnline: true,
    isKeychainLocked: false,
    locationAccess: 'granted',
    currentFix: null,
    isTracking: false,
    interceptRequest: (_config, forwardRequest) => forwardRequest(),
    requests: [],
    scheduled: {},
    shown: [],
    reportedErrors: [],
  };
  const device = createControlledDevice(apiUrl, directories, state);

  const phone = {
    state,
    device,
    directories,
    services: createServices(device),
    get account() {
      return phone.services.session.store.getState().account;
    },
    getSqlite: () => device.sqlite.databases.get(`${phone.account.userId}.db`),
    read: (query) => phone.account.database.read(query),
    write: (mutation) => phone.account.database.write((db) => mutation(db, phone.account.records)),
    findRecord: (type, id) => phone.read((db) => findRecord(db, type, id)),
    updateRecord: (type, id, update) => phone.write((db, records) => records.updateRecord(db, type, id, update)),
    syncNow: () => phone.account.sync.syncNow(),

    async saveRecord(type, record) {
      await phone.write((db, records) => records.saveRecords(db, type, [record]));
      return record;
    },

    async signIn({ credentials }) {
      await phone.services.session.signIn(credentials);
      await phone.syncNow();
    },

    /** Discards everything but what is stored. */
    async relaunch() {
      phone.account?.close();
      phone.services = createServices(device);
      await phone.services.launch();
    },

    async startShift(start = {}) {
      await phone.services.tracking.startShift({ loadId: null, unitNumber: null, startOdo: null, ...start });
      return (await phone.read(lastTrackingValue.read))?.shiftId;
    },

    async deliverFixes(fixes) {
      for (const batch of chunk(fixes, 6)) {
        state.nowMs = batch.at(-1).at;
        await phone.services.tracking.recordFixes(batch);
      }
    },

    async stageFile(bytes = RECEIPT_BYTES, name = 'receipt.png') {
      const uri = join(directories.cache, randomUUID());
      await mkdir(directories.cache, { recursive: true });
      await writeFile(uri, bytes);
      return phone.account.documents.stageFile({ uri, name }, 'receipt');
    },

    async saveExpenseWithReceipt({ requestsReimbursement = false } = {}) {
      const id = randomUUID();
      const receipt = await phone.stageFile();
      const { savedValues } = await phone.read((db) => readExpenseSource(db, phone.account, {}));
      await saveExpense(
        phone.account,
        id,
        expenseFormSchema.parse({ ...savedValues, amount: '285', attachments: [receipt], requestsReimbursement }),
        savedValues,
      );
      return { id, receipt };
    },
  };

  onTestFinished(async () => {
    phone.account?.close();
    await rm(root, { recursive: true, force: true, maxRetries: 3 });
  });
  await phone.services.launch();
  if (user) await phone.signIn(user);
  return phone;
}
