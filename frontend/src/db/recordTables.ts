// Reads and writes records of any synced type. Local edits and pulled changes both go through `storeChanges`.
import { getRevenueDate } from '@hubmile/core/loads/loadProgress';
import { RECORD_SCHEMAS, RECORD_TYPES, type RecordType, type StoredRecord } from '@hubmile/core/records/recordTypes';
import type { Change } from '@hubmile/core/sync/protocol';
import { getTableColumns, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { mapValues, omit, partition, pick } from 'es-toolkit';
import { normalizeSearchText } from '../utils/searchText';
import { splitIntoBatches } from './batches';
import type { Executor } from './database';
import { recordings, requestOutbox, trackPoints } from './schema/local';
import { documents, expenses, loads, recordStamps, requests, shifts } from './schema/records';

type TableWithId = SQLiteTable & { id: SQLiteColumn };
export type RecordStamp = typeof recordStamps.$inferSelect;

const RECORD_TABLES: Record<RecordType, TableWithId> = {
  load: loads,
  shift: shifts,
  expense: expenses,
  document: documents,
  request: requests,
};

/** Local rows that are deleted with their record. */
const DEPENDENT_COLUMNS: Partial<Record<RecordType, SQLiteColumn[]>> = {
  shift: [recordings.shiftId, trackPoints.shiftId],
  expense: [requestOutbox.expenseId],
};

function buildRow({ type, id, data }: Change): Record<string, unknown> {
  if (type !== 'load' || !data) return { ...data, id };
  const searchableTexts = [data.broker, data.loadNumber, ...data.stops.map((stop) => stop.address)];
  return { ...data, id, searchText: normalizeSearchText(searchableTexts.join(' ')), revenueDate: getRevenueDate(data) };
}

async function upsertRows(db: Executor, table: TableWithId, rows: Record<string, unknown>[]): Promise<void> {
  const set = mapValues(omit(getTableColumns(table), ['id']), (column) => sql`excluded.${sql.identifier(column.name)}`);
  for (const batch of splitIntoBatches(rows))
    await db.insert(table).values(batch).onConflictDoUpdate({ target: table.id, set });
}

export async function findRecords<Type extends RecordType>(
  db: Executor,
  type: Type,
  ids: string[],
): Promise<StoredRecord<Type>[]> {
  const table: TableWithId = RECORD_TABLES[type];
  const syncedColumns = pick(getTableColumns(table), ['id', ...Object.keys(RECORD_SCHEMAS[type].shape)]);
  const rows: unknown[] = [];
  for (const batch of splitIntoBatches(ids))
    rows.push(...(await db.select(syncedColumns).from(table).where(inArray(table.id, batch))));
  return rows as StoredRecord<Type>[];
}

/** References between records are loose, so `id` may be `null` or name a deleted record. */
export async function findRecord<Type extends RecordType>(
  db: Executor,
  type: Type,
  id: string | null,
): Promise<StoredRecord<Type> | null> {
  const [record] = await findRecords(db, type, id === null ? [] : [id]);
  return record ?? null;
}

export async function findStamps(db: Executor, ids: string[]): Promise<Map<string, RecordStamp>> {
  const stamps: RecordStamp[] = [];
  for (const batch of splitIntoBatches(ids))
    stamps.push(...(await db.select().from(recordStamps).where(inArray(recordStamps.id, batch))));
  return new Map(stamps.map((stamp) => [stamp.id, stamp]));
}

export async function storeChanges(db: Executor, changes: Change[], { dirty }: { dirty: boolean }): Promise<void> {
  await upsertRows(
    db,
    recordStamps,
    changes.map(({ data: _data, ...stamp }) => ({ ...stamp, dirty, errorCode: null })),
  );

  for (const type of RECORD_TYPES) {
    const [deletions, writes] = partition(
      changes.filter((change) => change.type === type),
      (change) => change.deleted,
    );
    if (writes.length > 0) await upsertRows(db, RECORD_TABLES[type], writes.map(buildRow));
    for (const ids of splitIntoBatches(deletions.map((change) => change.id))) {
      for (const column of [RECORD_TABLES[type].id, ...(DEPENDENT_COLUMNS[type] ?? [])]) {
        await db.delete(column.table).where(inArray(column, ids));
      }
    }
  }
}
