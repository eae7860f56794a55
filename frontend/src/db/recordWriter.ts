import type { ClientRecordType, RecordData, StoredRecord } from '@hubmile/core/records/recordTypes';
import { changeSchema } from '@hubmile/core/sync/protocol';
import { getNextUpdatedAt } from '@hubmile/core/sync/stamp';
import type { Device } from '../device/device';
import { AppError } from '../utils/appError';
import { createEmitter } from '../utils/emitter';
import { syncStateValue } from './accountValues';
import type { Executor } from './database';
import { findRecord, findStamps, storeChanges } from './recordTables';

export type RecordUpdate<Type extends ClientRecordType> =
  Partial<RecordData<Type>> | ((current: StoredRecord<Type>) => Partial<RecordData<Type>>);

/** Such a write is stamped just after the previous one, so that the recording phone's miles win if it returns. */
function yieldsToRecordingDevice(data: object | null): boolean {
  return data !== null && 'endedRemotely' in data && data.endedRemotely === true;
}

export type RecordWriter = ReturnType<typeof createRecordWriter>;

/** Validates, stamps and stores local edits. Every method runs inside the caller's transaction. */
export function createRecordWriter({ syncClock, createUuid }: Pick<Device, 'syncClock' | 'createUuid'>) {
  const localWrites = createEmitter();

  async function getCorrectedTime(db: Executor): Promise<number> {
    return syncClock.now() + (await syncStateValue.read(db)).clockOffsetMs;
  }

  async function writeRecords(
    db: Executor,
    type: ClientRecordType,
    entries: { id: string; data: object | null }[],
  ): Promise<void> {
    if (entries.length === 0) return;
    const nowMs = await getCorrectedTime(db);
    const previousStamps = await findStamps(
      db,
      entries.map((entry) => entry.id),
    );
    const changes = entries.map(({ id, data }) => {
      const updatedAt = getNextUpdatedAt(yieldsToRecordingDevice(data) ? 0 : nowMs, previousStamps.get(id)?.updatedAt);
      return changeSchema.parse({ type, id, updatedAt, writeId: createUuid(), deleted: data === null, data });
    });
    await storeChanges(db, changes, { dirty: true });
    localWrites.emit();
  }

  return {
    onWrite: localWrites.subscribe,
    getCorrectedTime,

    saveRecords: <Type extends ClientRecordType>(db: Executor, type: Type, records: StoredRecord<Type>[]) =>
      writeRecords(
        db,
        type,
        records.map((record) => ({ id: record.id, data: record })),
      ),

    /** Changes only the given fields of the record as it is now, so that a pulled edit of other fields is kept. */
    async updateRecord<Type extends ClientRecordType>(
      db: Executor,
      type: Type,
      id: string,
      update: RecordUpdate<Type>,
    ): Promise<void> {
      const current = await findRecord(db, type, id);
      if (!current) throw new AppError('record_missing');
      const data = { ...current, ...(typeof update === 'function' ? update(current) : update) };
      await writeRecords(db, type, [{ id, data }]);
    },

    deleteRecords: (db: Executor, type: ClientRecordType, ids: string[]) =>
      writeRecords(
        db,
        type,
        ids.map((id) => ({ id, data: null })),
      ),
  };
}
