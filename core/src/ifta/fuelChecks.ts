import type { Expense } from '../records/expense';
import { isTruckFuel, isUncountedFuel, type QuarterRecords } from './activity';
import { createPurchaseIndex } from './purchaseIndex';

const MAX_FILL_GALLONS = 300;

export interface FuelFinding {
  kind: 'uncounted_fuel' | 'fuel_without_miles' | 'duplicate_fuel' | 'large_fill';
  expense: Expense;
}

/** Marking an expense as reviewed clears its findings. */
export function checkFuel({ shifts, expenses }: QuarterRecords): FuelFinding[] {
  const truckFuel = expenses.filter(isTruckFuel);
  const purchaseIndex = createPurchaseIndex(truckFuel);
  const drivenJurisdictions = new Set(
    shifts
      .flatMap((shift) => shift.miles)
      .filter((row) => row.miles > 0)
      .map((row) => row.jurisdiction),
  );

  return truckFuel
    .filter((expense) => !expense.reviewed)
    .flatMap((expense): FuelFinding[] => {
      if (isUncountedFuel(expense)) return [{ kind: 'uncounted_fuel', expense }];
      const findings: FuelFinding[] = [];
      if (!drivenJurisdictions.has(expense.jurisdiction)) findings.push({ kind: 'fuel_without_miles', expense });
      if (purchaseIndex.findMatch(expense, 1)) findings.push({ kind: 'duplicate_fuel', expense });
      if ((expense.gallons ?? 0) > MAX_FILL_GALLONS) findings.push({ kind: 'large_fill', expense });
      return findings;
    });
}
