import { postSync, SYNC_TIMEOUT_MS } from '../../api/syncApi';
import { serverUserValue, syncStateValue } from '../../db/accountValues';
import { listUnsentChanges, markAllUnsent } from '../../db/repositories/syncRepository';
import type { AccountContext } from '../account/accountContext';
import { applyPage, type PageOutcome } from './applyPage';

type PageListener = (outcome: PageOutcome & { receivedCount: number; lastSyncedAt: number | null }) => Promise<void>;

/** Sends and receives pages until neither side has more. Each page's results, rows and cursor commit together. */
export async function exchangeRecords(
  { device, database, records, send }: AccountContext,
  onPage: PageListener,
): Promise<void> {
  const deferredIds: string[] = [];
  let hasMoreToReceive = true;

  for (;;) {
    const syncState = await database.read(syncStateValue.read);
    const sentChanges = await database.read((db) => listUnsentChanges(db, deferredIds));
    if (!hasMoreToReceive && sentChanges.length === 0) return;

    const sentAt = device.syncClock.now();
    const response = await postSync(send, { cursor: syncState.cursor, changes: sentChanges });
    const receivedAt = device.syncClock.now();
    // A response that waited while the app was suspended says nothing about the clock.
    const clockOffsetMs =
      receivedAt - sentAt <= SYNC_TIMEOUT_MS ? response.serverTime - receivedAt : syncState.clockOffsetMs;
    if ('reset' in response) {
      await database.write(async (db) => {
        await markAllUnsent(db);
        await syncStateValue.write(db, { ...syncState, cursor: null, clockOffsetMs });
      });
      hasMoreToReceive = true;
      continue;
    }

    const lastSyncedAt = response.hasMore ? syncState.lastSyncedAt : device.syncClock.now();
    const outcome = await database.write(async (db) => {
      await syncStateValue.write(db, { cursor: response.cursor, clockOffsetMs, lastSyncedAt });
      await serverUserValue.write(db, response.user);
      return applyPage(db, records, { sentChanges, page: response, nowMs: device.trackingClock.now() });
    });
    deferredIds.push(...outcome.deferredIds);
    hasMoreToReceive = response.hasMore;
    await onPage({ ...outcome, receivedCount: response.changes.length, lastSyncedAt });
  }
}
