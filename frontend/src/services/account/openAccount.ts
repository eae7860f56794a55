import type { ProfileUpdate } from '@hubmile/core/account/user';
import { createAccountClient, type SessionEndReason } from '../../api/accountClient';
import type { SendRequest } from '../../api/httpClient';
import type { TokenStore } from '../../api/tokenStore';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/system';
import type { AccountStorages } from '../accountStorage';
import type { DeviceSettings } from '../deviceSettings';
import { createDocumentService } from '../files/documentService';
import type { LocalNotifier } from '../notifier';
import { loadSyncService } from '../sync/syncService';
import { startSyncTriggers } from '../sync/syncTriggers';
import type { TrackingService } from '../tracking/trackingService';
import type { AccountContext } from './accountContext';
import { createAnalyticsService } from './analyticsService';
import { loadProfileService } from './profileService';
import { createRatesService } from './ratesService';

export interface AccountDependencies {
  device: Device;
  settings: DeviceSettings;
  storages: AccountStorages;
  /** Sends a request without credentials. */
  send: SendRequest;
  tokenStore: TokenStore;
  tracking: TrackingService;
  notifier: LocalNotifier;
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Builds the services of one signed-in account. It needs neither the network nor the keychain. */
export async function openAccount(
  dependencies: AccountDependencies,
  userId: string,
  onSessionEnd: (reason: SessionEndReason) => void,
) {
  const { device, settings, storages, tracking, notifier } = dependencies;
  const abortController = new AbortController();
  const send = createAccountClient({ ...dependencies, userId, signal: abortController.signal, onSessionEnd });
  const context: AccountContext = { ...storages.getStorage(userId), device, settings, send };

  const profile = await loadProfileService(context);
  const analytics = createAnalyticsService(context, profile);
  const documents = createDocumentService(context);
  const rates = createRatesService(context);
  const sync = await loadSyncService(context, { profile, analytics, documents, rates, tracking, notifier });
  let subscriptions: Unsubscribe[] = [];

  return {
    ...context,
    profile,
    analytics,
    documents,
    rates,
    sync,

    async updateProfile(update: ProfileUpdate): Promise<void> {
      await profile.saveProfileUpdate(update);
      void sync.syncNow();
    },

    startBackgroundWork(): void {
      subscriptions = [startSyncTriggers(context, sync, tracking), documents.startCleanup()];
    },

    close(): void {
      for (const unsubscribe of subscriptions) unsubscribe();
      abortController.abort();
    },
  };
}
