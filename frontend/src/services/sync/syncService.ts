import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { syncStateValue } from '../../db/accountValues';
import { clearRefusal } from '../../db/repositories/syncRepository';
import type { AccountContext } from '../account/accountContext';
import type { AnalyticsService } from '../account/analyticsService';
import type { ProfileService } from '../account/profileService';
import type { RatesService } from '../account/ratesService';
import { getErrorCode, reportUnexpectedError, runBestEffort } from '../failures';
import type { DocumentService } from '../files/documentService';
import type { LocalNotifier } from '../notifier';
import type { TrackingService } from '../tracking/trackingService';
import { exchangeRecords } from './exchangeRecords';
import { submitRequests, uploadReceipts } from './requestSender';

interface SyncStatus {
  isSyncing: boolean;
  /** `null` until every record has been downloaded once. */
  lastSyncedAt: number | null;
  /** Rows received since the account was opened; the progress of a first sync. */
  receivedCount: number;
  /** Why the latest attempt failed. */
  errorCode: string | null;
  consecutiveFailures: number;
}

interface SyncCollaborators {
  profile: ProfileService;
  analytics: AnalyticsService;
  documents: DocumentService;
  rates: RatesService;
  tracking: TrackingService;
  notifier: LocalNotifier;
}

export type SyncService = Awaited<ReturnType<typeof loadSyncService>>;

export async function loadSyncService(
  context: AccountContext,
  { profile, analytics, documents, rates, tracking, notifier }: SyncCollaborators,
) {
  const { device, database } = context;
  const storedState = await database.read(syncStateValue.read);
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    lastSyncedAt: storedState.lastSyncedAt,
    receivedCount: 0,
    errorCode: null,
    consecutiveFailures: 0,
  }));

  const enqueue = pLimit(1);
  let queuedRun: Promise<boolean> | null = null;

  function exchangeAndAnnounce(): Promise<void> {
    return exchangeRecords(context, async ({ receivedCount, lastSyncedAt, changedRequests, hasShiftChanges }) => {
      await profile.applyStoredUser();
      status.setState((previous) => ({ receivedCount: previous.receivedCount + receivedCount, lastSyncedAt }));
      for (const request of changedRequests) await notifier.announceStatusChange(request);
      if (hasShiftChanges) await runBestEffort(device, tracking.reconcile());
    });
  }

  async function runSync(): Promise<boolean> {
    queuedRun = null;
    status.setState({ isSyncing: true });
    try {
      // Attempted whatever the system reports, because it can report "offline" on a working connection.
      await profile.sendProfileUpdate();
      await exchangeAndAnnounce();
      if (await submitRequests(context)) await exchangeAndAnnounce();

      await runBestEffort(device, analytics.sendEvents());
      await runBestEffort(device, rates.refreshRecentRates());
      // Last, because on a weak signal it is the slowest step and the likeliest to fail.
      if (await uploadReceipts(context, documents)) await exchangeAndAnnounce();
      status.setState({ isSyncing: false, errorCode: null, consecutiveFailures: 0 });
      return true;
    } catch (error) {
      reportUnexpectedError(device, error);
      status.setState((previous) => ({
        isSyncing: false,
        errorCode: getErrorCode(error),
        consecutiveFailures: previous.consecutiveFailures + 1,
      }));
      return false;
    }
  }

  /** Resolves to whether a run that started after this call succeeded. Calls made during a run share the next one. */
  function syncNow(): Promise<boolean> {
    queuedRun ??= enqueue(runSync);
    return queuedRun;
  }

  async function retryRefused(id: string): Promise<void> {
    await database.write((db) => clearRefusal(db, id));
    await syncNow();
  }

  return { status, syncNow, retryRefused };
}
