import { millisecondsInMinute } from 'date-fns/constants';
import { debounce, random } from 'es-toolkit';
import type { Unsubscribe } from '../../device/system';
import type { AccountContext } from '../account/accountContext';
import type { TrackingService } from '../tracking/trackingService';
import type { SyncService } from './syncService';

const WRITE_DEBOUNCE_MS = 1000;
const POLL_INTERVAL_MS = millisecondsInMinute;
const FIRST_RETRY_MS = 4000;
const MAX_RETRY_MS = 5 * millisecondsInMinute;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export function getNextSyncDelayMs(consecutiveFailures: number): number {
  if (consecutiveFailures === 0) return POLL_INTERVAL_MS;
  const maxDelayMs = Math.min(MAX_RETRY_MS, FIRST_RETRY_MS * 2 ** (consecutiveFailures - 1));
  return random(maxDelayMs / 2, maxDelayMs);
}

export function startSyncTriggers(
  { device, records }: AccountContext,
  sync: SyncService,
  tracking: TrackingService,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function syncIf(condition: boolean): void {
    if (condition) void sync.syncNow();
  }

  // During a backoff, writes wait for the retry timer.
  const syncAfterWrite = debounce(() => syncIf(sync.status.getState().consecutiveFailures === 0), WRITE_DEBOUNCE_MS);

  const subscriptions = [
    records.onWrite(syncAfterWrite),
    device.lifecycle.onChange(syncIf),
    device.network.onChange(syncIf),
    // Timers stop in the background, so there each lookup syncs directly.
    tracking.onLookup(() => syncIf(!device.lifecycle.isForeground())),
    sync.status.subscribe(({ isSyncing, consecutiveFailures }) => {
      clearTimeout(timer);
      if (!isSyncing)
        timer = setTimeout(() => syncIf(device.lifecycle.isForeground()), getNextSyncDelayMs(consecutiveFailures));
    }),
  ];
  void sync.syncNow();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    syncAfterWrite.cancel();
    clearTimeout(timer);
  };
}
