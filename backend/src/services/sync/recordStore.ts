// Plain SQL: one statement for a batch is several times faster than entity operations.
import { countRowsWithinByteLimit } from '@hubmile/core/sync/batchLimits';
import { MAX_SYNC_ROWS, type Change } from '@hubmile/core/sync/protocol';
import type { EntityManager } from 'typeorm';
import { OPEN_SHIFT_CONDITION } from '../../entities/record';

const CHANGE_COLUMNS = `type, id, updated_at::float8 AS "updatedAt", write_id AS "writeId", data IS NULL AS deleted, data`;

export const SELECT_RANGE_SQL = `
  SELECT ${CHANGE_COLUMNS}, counter::float8 AS position FROM records
  WHERE owner_id = $1 AND counter > $2 AND counter <= $3 ORDER BY counter LIMIT $4`;

export const UPSERT_SQL = `
  WITH owner AS (
    UPDATE users SET sync_counter = sync_counter + $3 WHERE id = $1 RETURNING sync_counter - $3 AS previous_counter
  )
  INSERT INTO records (owner_id, id, type, updated_at, write_id, data, counter)
  SELECT $1, id, type, "updatedAt", "writeId", data, previous_counter + ordinality
  FROM owner, ROWS FROM (
    jsonb_to_recordset($2) AS (id uuid, type text, "updatedAt" bigint, "writeId" uuid, data jsonb)
  ) WITH ORDINALITY
  ON CONFLICT (owner_id, id) DO UPDATE
  SET updated_at = excluded.updated_at, write_id = excluded.write_id, data = excluded.data, counter = excluded.counter`;

export function findRecords(manager: EntityManager, ownerId: string, ids: string[]): Promise<Change[]> {
  // LIMIT forces one primary key lookup for each id. With stale statistics the planner scans all the owner's rows.
  return manager.query<Change[]>(
    `SELECT stored.* FROM unnest($2::uuid[]) AS requested_id,
     LATERAL (SELECT ${CHANGE_COLUMNS} FROM records WHERE owner_id = $1 AND id = requested_id LIMIT 1) AS stored`,
    [ownerId, ids],
  );
}

export async function findOpenShiftId(manager: EntityManager, ownerId: string): Promise<string | undefined> {
  const [shift] = await manager.query<{ id: string }[]>(
    `SELECT id FROM records WHERE owner_id = $1 AND ${OPEN_SHIFT_CONDITION}`,
    [ownerId],
  );
  return shift?.id;
}

/** Stores `changes`, whose ids must be distinct, and advances the owner's counter by one for each. Requires `lockUsers`. */
export async function writeRecords(manager: EntityManager, ownerId: string, changes: Change[]): Promise<void> {
  if (changes.length > 0) await manager.query(UPSERT_SQL, [ownerId, JSON.stringify(changes), changes.length]);
}

/**
 * Reads one page of the records with a counter in (`afterCounter`, `lastCounter`].
 * Each query is bounded by a counter range, so its cost does not depend on the plan. Edits leave holes in the
 * counters, so the range doubles until the page is full.
 */
export async function readRecordPage(
  manager: EntityManager,
  ownerId: string,
  afterCounter: number,
  lastCounter: number,
): Promise<{ changes: Change[]; position: number }> {
  const rows: (Change & { position: number })[] = [];
  let rangeStart = afterCounter;
  for (let rangeSize = MAX_SYNC_ROWS; rangeStart < lastCounter && rows.length < MAX_SYNC_ROWS; rangeSize *= 2) {
    const rangeEnd = Math.min(rangeStart + rangeSize, lastCounter);
    rows.push(
      ...(await manager.query<typeof rows>(SELECT_RANGE_SQL, [
        ownerId,
        rangeStart,
        rangeEnd,
        MAX_SYNC_ROWS - rows.length,
      ])),
    );
    rangeStart = rangeEnd;
  }

  const pageRows = rows.slice(0, countRowsWithinByteLimit(rows));
  const lastRow = pageRows.at(-1);
  const isPageFull = pageRows.length === MAX_SYNC_ROWS || pageRows.length < rows.length;
  return {
    changes: pageRows.map(({ position: _position, ...change }) => change),
    position: lastRow && isPageFull ? lastRow.position : lastCounter,
  };
}
