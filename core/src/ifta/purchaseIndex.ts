import { millisecondsInDay } from 'date-fns/constants';
import type { Expense } from '../records/expense';

/** Slightly over half a gallon, so that floating-point error cannot exclude an exact half. */
const MAX_VOLUME_DIFFERENCE_GALLONS = 0.500001;
const ADJACENT_OFFSETS = [0, -1, 1];

function getBucketKey(expense: Expense, dayOffset: number, gallonOffset: number): string {
  const day = Date.parse(expense.date) / millisecondsInDay + dayOffset;
  const product =
    expense.category === 'fuel'
      ? `${expense.jurisdiction}|${expense.fuelKind}`
      : `${expense.category}|${expense.amountCents}`;
  return `${product}|${day}|${Math.floor(expense.gallons ?? 0) + gallonOffset}`;
}

/**
 * Finds two records of one purchase: fuel of the same jurisdiction and kind within half a gallon, or another expense
 * of the same category and amount. Buckets keep each search independent of the number of records.
 */
export function createPurchaseIndex(expenses: Expense[]) {
  const buckets = new Map<string, Set<Expense>>();
  for (const expense of expenses) {
    const key = getBucketKey(expense, 0, 0);
    buckets.set(key, (buckets.get(key) ?? new Set<Expense>()).add(expense));
  }

  return {
    findMatch(expense: Expense, maxDaysApart: 0 | 1): Expense | null {
      for (const dayOffset of maxDaysApart === 0 ? [0] : ADJACENT_OFFSETS) {
        for (const gallonOffset of ADJACENT_OFFSETS) {
          for (const candidate of buckets.get(getBucketKey(expense, dayOffset, gallonOffset)) ?? []) {
            const volumeDifference = Math.abs((candidate.gallons ?? 0) - (expense.gallons ?? 0));
            if (candidate !== expense && volumeDifference <= MAX_VOLUME_DIFFERENCE_GALLONS) return candidate;
          }
        }
      }
      return null;
    },

    removeExpense(expense: Expense): void {
      buckets.get(getBucketKey(expense, 0, 0))?.delete(expense);
    },
  };
}
