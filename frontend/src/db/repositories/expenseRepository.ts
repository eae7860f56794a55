import type { DateRange } from '@hubmile/core/calendar/calendarDate';
import type { Expense, ExpenseCategory } from '@hubmile/core/records/expense';
import { desc, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database';
import { expenses } from '../schema/records';
import { countRows, isWithinRange, selectMonth, selectSum } from './sqlHelpers';

// Within a day, the expense that was added last comes first.
const NEWEST_FIRST = [desc(expenses.date), desc(sql`rowid`)];

export interface CategoryTotal {
  month: string;
  category: ExpenseCategory;
  amountCents: number;
}

export async function listExpenses(db: Executor, category: ExpenseCategory | null, limit: number): Promise<Expense[]> {
  return db
    .select()
    .from(expenses)
    .where(category ? eq(expenses.category, category) : undefined)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export async function listExpensesInRange(db: Executor, range: DateRange): Promise<Expense[]> {
  return db.select().from(expenses).where(isWithinRange(expenses.date, range)).orderBy(expenses.date);
}

export async function listExpensesOfLoad(db: Executor, loadId: string): Promise<Expense[]> {
  return db
    .select()
    .from(expenses)
    .where(eq(expenses.loadId, loadId))
    .orderBy(...NEWEST_FIRST);
}

export function countExpenses(db: Executor): Promise<number> {
  return countRows(db, expenses);
}

export async function sumExpensesByMonth(db: Executor, range: DateRange): Promise<CategoryTotal[]> {
  const month = selectMonth(expenses.date);
  return db
    .select({ month, category: expenses.category, amountCents: selectSum(expenses.amountCents) })
    .from(expenses)
    .where(isWithinRange(expenses.date, range))
    .groupBy(month, expenses.category);
}
