import type { CalendarDate, DateRange } from '@hubmile/core/calendar/calendarDate';
import type { Expense } from '@hubmile/core/records/expense';
import type { Load } from '@hubmile/core/records/load';
import { between, getTableColumns, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import { expenses, loads, requests, shifts } from '../schema/records';
import { APPROVED_REQUEST_JOIN } from './earningsRepository';
import { isWithinRange } from './sqlHelpers';

/** A load that is not delivered belongs to the year of its first stop. */
const LOAD_DATE = sql<string>`coalesce(${loads.revenueDate}, substr(${loads.stops} ->> '$[0].scheduledAt', 1, 10))`;

export async function listYearsWithRecords(db: Executor): Promise<number[]> {
  const rows = await db.values<[string]>(sql`
    select substr(${shifts.startDate}, 1, 4) from ${shifts}
    union select substr(${expenses.date}, 1, 4) from ${expenses}
    union select substr(${LOAD_DATE}, 1, 4) from ${loads}
    order by 1`);
  return rows.map(([year]) => Number(year));
}

export async function listLoadsInRange(db: Executor, { from, to }: DateRange): Promise<Load[]> {
  return db
    .select()
    .from(loads)
    .where(between(LOAD_DATE, from, to))
    .orderBy(LOAD_DATE);
}

export async function listExpensesWithReimbursements(
  db: Executor,
  dates: DateRange,
): Promise<(Expense & { reimbursedCents: number })[]> {
  return db
    .select({ ...getTableColumns(expenses), reimbursedCents: sql<number>`coalesce(${requests.amountCents}, 0)` })
    .from(expenses)
    .leftJoin(requests, APPROVED_REQUEST_JOIN)
    .where(isWithinRange(expenses.date, dates))
    .orderBy(expenses.date);
}

/** The loads and expenses of a period, with the date that names their files. */
export async function listDocumentParents(
  db: Executor,
  dates: DateRange,
): Promise<{ id: string; date: CalendarDate }[]> {
  return db
    .select({ id: expenses.id, date: expenses.date })
    .from(expenses)
    .where(isWithinRange(expenses.date, dates))
    .unionAll(
      db
        .select({ id: loads.id, date: LOAD_DATE })
        .from(loads)
        .where(between(LOAD_DATE, dates.from, dates.to)),
    );
}
