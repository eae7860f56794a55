import type { DateRange } from '@hubmile/core/calendar/calendarDate';
import { between, count, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../database';

export function isWithinRange(dateColumn: SQLiteColumn, { from, to }: DateRange): SQL {
  return between(dateColumn, from, to);
}

/** Zero when there are no rows. */
export function selectSum(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}

export function selectMonth(dateColumn: SQLiteColumn): SQL<string> {
  return sql<string>`substr(${dateColumn}, 1, 7)`;
}

export async function countRows(db: Executor, table: SQLiteTable, condition?: SQL): Promise<number> {
  const row = await db.select({ rowCount: count() }).from(table).where(condition).get();
  return row?.rowCount ?? 0;
}
