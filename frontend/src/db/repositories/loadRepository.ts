import type { Load, LoadStatus } from '@hubmile/core/records/load';
import { and, desc, eq, inArray, max, ne, sql } from 'drizzle-orm';
import { splitSearchTerms } from '../../utils/searchText';
import type { Executor } from '../database';
import { loads, shifts } from '../schema/records';
import { countRows, selectSum } from './sqlHelpers';

export type LoadWithMiles = Load & { miles: number };

interface LoadFilter {
  status?: LoadStatus | null;
  searchText: string;
  limit: number;
}

export async function listLoads(db: Executor, { status, searchText, limit }: LoadFilter): Promise<Load[]> {
  const searchConditions = splitSearchTerms(searchText).map((term) => sql`instr(${loads.searchText}, ${term}) > 0`);
  return db
    .select()
    .from(loads)
    .where(and(status ? eq(loads.status, status) : undefined, ...searchConditions))
    .orderBy(desc(loads.createdAt), desc(loads.id))
    .limit(limit);
}

export async function listLoadsWithMiles(db: Executor, filter: LoadFilter): Promise<LoadWithMiles[]> {
  const page = await listLoads(db, filter);
  const loadIds = page.map((load) => load.id);
  const totals = await db
    .select({ loadId: shifts.loadId, miles: selectSum(shifts.totalMiles) })
    .from(shifts)
    .where(inArray(shifts.loadId, loadIds))
    .groupBy(shifts.loadId);
  const milesByLoadId = new Map(totals.map(({ loadId, miles }) => [loadId, miles]));
  return page.map((load) => ({ ...load, miles: milesByLoadId.get(load.id) ?? 0 }));
}

export function countLoads(db: Executor): Promise<number> {
  return countRows(db, loads);
}

/** The most recently used broker comes first. */
export async function listBrokers(db: Executor): Promise<string[]> {
  const rows = await db
    .select({ broker: loads.broker })
    .from(loads)
    .where(ne(loads.broker, ''))
    .groupBy(loads.broker)
    .orderBy(desc(max(loads.createdAt)));
  return rows.map((row) => row.broker);
}
