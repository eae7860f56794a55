import { CLIENT_RECORD_TYPES } from '@hubmile/core/records/recordTypes';
import { countRowsWithinByteLimit } from '@hubmile/core/sync/batchLimits';
import { MAX_SYNC_ROWS, type Change } from '@hubmile/core/sync/protocol';
import { compareStamps, type Stamp } from '@hubmile/core/sync/stamp';
import { and, count, eq, inArray, isNotNull, isNull, notInArray } from 'drizzle-orm';
import type { Executor } from '../database';
import { findRecords, findStamps, storeChanges, type RecordStamp } from '../recordTables';
import { failedUploads, requestOutbox } from '../schema/local';
import { recordStamps, requests } from '../schema/records';
import { listOutstandingUploads } from './requestRepository';

const IS_DIRTY = eq(recordStamps.dirty, true);

/** The next request's worth of unsent writes. */
export async function listUnsentChanges(db: Executor, excludedIds: string[]): Promise<Change[]> {
  const stamps = await db
    .select()
    .from(recordStamps)
    .where(and(IS_DIRTY, isNull(recordStamps.errorCode), notInArray(recordStamps.id, excludedIds)))
    .limit(MAX_SYNC_ROWS);

  const dataById = new Map<string, object>();
  for (const type of CLIENT_RECORD_TYPES) {
    const ids = stamps.filter((stamp) => stamp.type === type).map((stamp) => stamp.id);
    for (const { id, ...data } of await findRecords(db, type, ids)) dataById.set(id, data);
  }
  const changes = stamps.map(
    ({ type, id, updatedAt, writeId, deleted }) =>
      ({ type, id, updatedAt, writeId, deleted, data: dataById.get(id) ?? null }) as Change,
  );
  return changes.slice(0, countRowsWithinByteLimit(changes));
}

/** Updates only the rows whose write is still the one that was sent, so an edit made in flight stays dirty. */
export async function updateSentStamps(
  db: Executor,
  sentChanges: Change[],
  update: Partial<RecordStamp>,
): Promise<void> {
  if (sentChanges.length === 0) return;
  const ids = sentChanges.map((change) => change.id);
  const writeIds = sentChanges.map((change) => change.writeId);
  await db
    .update(recordStamps)
    .set(update)
    .where(and(inArray(recordStamps.id, ids), inArray(recordStamps.writeId, writeIds)));
}

/** Stores each change that is later than the local write, and returns those changes. */
export async function mergeChanges(db: Executor, changes: Change[]): Promise<Change[]> {
  const localStamps = await findStamps(
    db,
    changes.map((change) => change.id),
  );
  const winners = new Map<string, Change>();
  for (const change of changes) {
    const latestStamp: Stamp | undefined = winners.get(change.id) ?? localStamps.get(change.id);
    if (!latestStamp || compareStamps(change, latestStamp) > 0) winners.set(change.id, change);
  }
  await storeChanges(db, [...winners.values()], { dirty: false });
  return [...winners.values()];
}

/** After a server restore: the server's own rows are downloaded again, and all others, deletions too, are resent. */
export async function markAllUnsent(db: Executor): Promise<void> {
  await db.delete(requests);
  await db.delete(recordStamps).where(eq(recordStamps.type, 'request'));
  await db.update(recordStamps).set({ dirty: true });
}

export async function countUnsent(db: Executor): Promise<{ unsentCount: number; refusedCount: number }> {
  const stamps = await db
    .select({ total: count(), refused: count(recordStamps.errorCode) })
    .from(recordStamps)
    .where(IS_DIRTY)
    .get();
  const outbox = await db
    .select({ total: count(), refused: count(requestOutbox.errorCode) })
    .from(requestOutbox)
    .get();
  const uploads = await listOutstandingUploads(db);
  return {
    unsentCount: (stamps?.total ?? 0) + (outbox?.total ?? 0) + uploads.length,
    refusedCount: (stamps?.refused ?? 0) + (outbox?.refused ?? 0) + uploads.filter((upload) => upload.errorCode).length,
  };
}

export async function listRefusedStamps(db: Executor, limit: number): Promise<RecordStamp[]> {
  return db
    .select()
    .from(recordStamps)
    .where(and(IS_DIRTY, isNotNull(recordStamps.errorCode)))
    .limit(limit);
}

/** `id` is a record's or a request's. */
export async function clearRefusal(db: Executor, id: string): Promise<void> {
  await db.update(recordStamps).set({ errorCode: null }).where(eq(recordStamps.id, id));
  await db.update(requestOutbox).set({ errorCode: null }).where(eq(requestOutbox.id, id));
  await db.delete(failedUploads).where(eq(failedUploads.requestId, id));
}
