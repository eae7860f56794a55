import { isInRange } from '../calendar/calendarDate';
import { createPurchaseIndex } from '../ifta/purchaseIndex';
import type { Expense } from '../records/expense';
import { getStatementRange, isImportedExpense, type StatementEntry } from './statement';

export interface PlannedEntry extends StatementEntry {
  status: 'new' | 'imported_before' | 'typed_by_hand';
}

/** Classifies each entry against the stored expenses. A typed expense matches at most one entry. */
export function planImport(entries: StatementEntry[], storedExpenses: Expense[]): PlannedEntry[] {
  const statementRange = getStatementRange(entries);
  if (!statementRange) return [];
  const storedIds = new Set(storedExpenses.map((expense) => expense.id));
  // Another file's rows are not candidates: equal fills on consecutive days are common, and both are real.
  const typedExpenses = createPurchaseIndex(storedExpenses.filter((expense) => !isImportedExpense(expense)));
  const plan = entries.map((entry): PlannedEntry => ({
    ...entry,
    status: storedIds.has(entry.expense.id) ? 'imported_before' : 'new',
  }));

  // Same-day matches go first, so that the previous day's fill cannot take them.
  for (const maxDaysApart of [0, 1] as const) {
    for (const entry of plan) {
      const match = entry.status === 'new' && typedExpenses.findMatch(entry.expense, maxDaysApart);
      if (!match) continue;
      // An expense outside the file's dates may belong to a row of the neighbouring file, so it must agree exactly.
      const agreesExactly = match.gallons === entry.expense.gallons || match.amountCents === entry.expense.amountCents;
      if (!isInRange(match.date, statementRange) && !agreesExactly) continue;
      typedExpenses.removeExpense(match);
      entry.status = 'typed_by_hand';
    }
  }
  return plan;
}
