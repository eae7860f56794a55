import type { ReimbursementRequest } from '@hubmile/core/records/request';
import type { Change, ChangeResult, SyncPage } from '@hubmile/core/sync/protocol';
import type { Executor } from '../../db/database';
import { findRecord, findRecords } from '../../db/recordTables';
import type { RecordWriter } from '../../db/recordWriter';
import { deleteLocalAttachments } from '../../db/repositories/documentRepository';
import { deleteOutboxEntries } from '../../db/repositories/requestRepository';
import { mergeChanges, updateSentStamps } from '../../db/repositories/syncRepository';
import { endRemoteShift } from '../tracking/shiftTransitions';

export interface PageOutcome {
  /** Open shifts that must wait for another open shift to end. They stay dirty. */
  deferredIds: string[];
  changedRequests: ReimbursementRequest[];
  hasShiftChanges: boolean;
}

interface PageInput {
  sentChanges: Change[];
  page: SyncPage;
  /** The tracking clock's time. */
  nowMs: number;
}

/** Another device ended the shift. This device's write is the later one, so it is saved as ended with all its miles. */
async function endLocalShift(db: Executor, records: RecordWriter, shiftId: string, nowMs: number): Promise<void> {
  const shift = await findRecord(db, 'shift', shiftId);
  if (shift && shift.state !== 'ended')
    await records.updateRecord(db, 'shift', shiftId, { state: 'ended', endedAt: nowMs });
}

async function applyRefusal(
  db: Executor,
  records: RecordWriter,
  change: Change,
  { error, updatedAt }: ChangeResult,
  nowMs: number,
): Promise<void> {
  if (error?.code === 'clock_ahead' && updatedAt !== undefined) await updateSentStamps(db, [change], { updatedAt });
  else if (error?.code === 'shift_ended') await endLocalShift(db, records, change.id, nowMs);
  else await updateSentStamps(db, [change], { errorCode: error?.code ?? 'invalid_record' });
}

/** The statuses that this device knew. A request that was still in the outbox leaves it, and counts as pending. */
async function takeKnownRequestStatuses(db: Executor, changes: Change[]): Promise<Map<string, string>> {
  const ids = changes.filter((change) => change.type === 'request').map((change) => change.id);
  if (ids.length === 0) return new Map();
  const outboxIds = await deleteOutboxEntries(db, ids);
  const storedRequests = await findRecords(db, 'request', ids);
  return new Map([
    ...outboxIds.map((id) => [id, 'pending'] as const),
    ...storedRequests.map(({ id, status }) => [id, status] as const),
  ]);
}

/** "End it from here" loses to a later write of the open shift. It is applied again, on top of those miles. */
async function reapplyLostEndings(
  db: Executor,
  records: RecordWriter,
  sentChanges: Change[],
  nowMs: number,
): Promise<void> {
  const endedIds = sentChanges
    .filter((change) => change.type === 'shift' && change.data?.endedRemotely)
    .map(({ id }) => id);
  for (const shift of await findRecords(db, 'shift', endedIds)) {
    if (shift.state !== 'ended') await endRemoteShift(db, records, shift.id, nowMs);
  }
}

export async function applyPage(
  db: Executor,
  records: RecordWriter,
  { sentChanges, page, nowMs }: PageInput,
): Promise<PageOutcome> {
  const confirmedChanges: Change[] = [];
  const deferredIds: string[] = [];
  for (const [index, change] of sentChanges.entries()) {
    const result = page.results[index];
    if (result?.id !== change.id) throw new Error(`The sync response has no result for record ${change.id}`);
    if (result.status === 200) confirmedChanges.push(change);
    else if (result.error?.code === 'shift_open') deferredIds.push(change.id);
    else await applyRefusal(db, records, change, result, nowMs);
  }
  await updateSentStamps(db, confirmedChanges, { dirty: false });

  const knownStatuses = await takeKnownRequestStatuses(db, page.changes);
  const mergedChanges = await mergeChanges(db, [
    ...page.results.flatMap((result) => result.current ?? []),
    ...page.changes,
  ]);
  await reapplyLostEndings(db, records, confirmedChanges, nowMs);
  await deleteLocalAttachments(
    db,
    records,
    mergedChanges.filter((change) => change.deleted).map(({ id }) => id),
  );
  return {
    deferredIds,
    // A request seen for the first time is not a change, so a first sync announces nothing.
    changedRequests: mergedChanges
      .flatMap(({ type, id, data }) => (type === 'request' && data ? { ...data, id } : []))
      .filter(({ id, status }) => knownStatuses.has(id) && knownStatuses.get(id) !== status),
    hasShiftChanges:
      mergedChanges.some((change) => change.type === 'shift') ||
      page.results.some((result) => result.error?.code === 'shift_ended'),
  };
}
