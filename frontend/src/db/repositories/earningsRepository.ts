import { getYearOfDate, type DateRange } from '@hubmile/core/calendar/calendarDate';
import { and, eq, max, min, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import { expenses, loads, requests, shifts } from '../schema/records';
import type { CategoryTotal } from './expenseRepository';
import { isWithinRange, selectMonth, selectSum } from './sqlHelpers';

/** Joins at most one row: the server allows one approved request for each expense. */
export const APPROVED_REQUEST_JOIN = and(eq(requests.expenseId, expenses.id), eq(requests.status, 'approved'));
/** An approved reimbursement is not the driver's cost. */
const DRIVER_COST_CENTS = sql`max(0, ${expenses.amountCents} - coalesce(${requests.amountCents}, 0))`;

export interface MonthlyFigures {
  revenue: { month: string; amountCents: number }[];
  costs: CategoryTotal[];
  miles: { month: string; miles: number }[];
}

export async function getMonthlyFigures(db: Executor, range: DateRange): Promise<MonthlyFigures> {
  const revenueMonth = selectMonth(loads.revenueDate);
  const costMonth = selectMonth(expenses.date);
  const shiftMonth = selectMonth(shifts.startDate);
  return {
    revenue: await db
      .select({ month: revenueMonth, amountCents: selectSum(loads.rateCents) })
      .from(loads)
      .where(isWithinRange(loads.revenueDate, range))
      .groupBy(revenueMonth),
    costs: await db
      .select({ month: costMonth, category: expenses.category, amountCents: selectSum(DRIVER_COST_CENTS) })
      .from(expenses)
      .leftJoin(requests, APPROVED_REQUEST_JOIN)
      .where(isWithinRange(expenses.date, range))
      .groupBy(costMonth, expenses.category),
    miles: await db
      .select({ month: shiftMonth, miles: selectSum(shifts.totalMiles) })
      .from(shifts)
      .where(isWithinRange(shifts.startDate, range))
      .groupBy(shiftMonth),
  };
}

export async function sumLoadCostCents(db: Executor, loadId: string): Promise<number> {
  const row = await db
    .select({ costCents: selectSum(DRIVER_COST_CENTS) })
    .from(expenses)
    .leftJoin(requests, APPROVED_REQUEST_JOIN)
    .where(eq(expenses.loadId, loadId))
    .get();
  return row?.costCents ?? 0;
}

/** The first and last year of each kind of dated record. */
export async function listBoundaryYears(db: Executor): Promise<number[]> {
  const years: number[] = [];
  for (const column of [shifts.startDate, expenses.date, loads.revenueDate]) {
    // SQLite answers from an index only when a query has a single min or max.
    for (const aggregate of [min, max]) {
      const row = await db
        .select({ date: aggregate(column) })
        .from(column.table)
        .get();
      if (row?.date) years.push(getYearOfDate(row.date));
    }
  }
  return years;
}
