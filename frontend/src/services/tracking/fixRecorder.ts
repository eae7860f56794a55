import type { Fix } from '@hubmile/core/mileage/fixFilters';
import { millisecondsInMinute } from 'date-fns/constants';
import { withTimeout } from 'es-toolkit';
import { reportUnexpectedError } from '../failures';
import { findActiveRecording, recordBatch } from './recordBatch';
import type { TrackingContext } from './trackingContext';

const MAX_FIX_AGE_MS = 2 * millisecondsInMinute;
const CURRENT_FIX_TIMEOUT_MS = 15_000;
/** About three hours of driving. Older fixes are dropped, and their distance is later counted as a gap. */
const MAX_UNSAVED_FIXES = 2000;

export function createFixRecorder({
  device,
  enqueue,
  health,
  reminders,
  runTransaction,
  lookUpJurisdictions,
}: TrackingContext) {
  // The system never delivers a batch twice, so fixes that could not be stored are retried with the next one.
  let unsavedFixes: Fix[] = [];

  /** Stores every batch that has arrived so far in one transaction, so a slow disk never builds a backlog. */
  async function storeUnsavedFixes(): Promise<void> {
    const fixes = unsavedFixes;
    if (fixes.length === 0) return;
    const outcome = await runTransaction((transaction) => recordBatch(transaction, fixes));
    unsavedFixes = unsavedFixes.slice(fixes.length);
    if (outcome?.needsLookup) await lookUpJurisdictions();
    if (outcome) await reminders.handleFix(outcome.latestFix);
    health.setState({ hasStorageFailed: false });
  }

  async function handleStorageFailure(error: unknown): Promise<void> {
    unsavedFixes = unsavedFixes.slice(-MAX_UNSAVED_FIXES);
    if (health.getState().hasStorageFailed) return;
    health.setState({ hasStorageFailed: true });
    reportUnexpectedError(device, error);
    await reminders.scheduleReminder('storageFailed');
  }

  function recordFixes(fixes: Fix[]): Promise<void> {
    unsavedFixes = [...unsavedFixes, ...fixes];
    return enqueue(() => storeUnsavedFixes().catch(handleStorageFailure));
  }

  async function isLastFixStale(): Promise<boolean> {
    const recording = await runTransaction(({ db, deviceId }) => findActiveRecording(db, deviceId), 'read');
    if (!recording) return false;
    const { lastPlausibleFix, trackingSince } = recording.odometer;
    return device.trackingClock.now() - (lastPlausibleFix?.at ?? trackingSince) > MAX_FIX_AGE_MS;
  }

  /** Takes a fix when the active shift's last one is stale. Returns false when the position is still unknown. */
  async function ensureRecentFix(): Promise<boolean> {
    await recordFixes([]);
    if (!(await isLastFixStale())) return true;
    const [attempt] = await Promise.allSettled([
      withTimeout(() => device.location.getCurrentFix(), CURRENT_FIX_TIMEOUT_MS),
    ]);
    if (attempt.status === 'fulfilled' && attempt.value) await recordFixes([attempt.value]);
    return !(await isLastFixStale());
  }

  return { recordFixes, ensureRecentFix };
}
