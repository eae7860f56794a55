import type { CalendarDate } from '../calendar/calendarDate';
import type { Jurisdiction } from '../jurisdictions/codes';
import { sumDecimals } from '../numbers/decimals';
import type { Expense, ExpenseData } from '../records/expense';
import type { Shift } from '../records/shift';

export interface QuarterRecords {
  shifts: Shift[];
  expenses: Expense[];
}

/** Miles driven or tax-paid gallons bought in one jurisdiction on one date. */
interface Activity {
  date: CalendarDate;
  miles: number;
  gallons: number;
}

export function isTruckFuel({ category, fuelKind }: Pick<ExpenseData, 'category' | 'fuelKind'>): boolean {
  return category === 'fuel' && fuelKind === 'truck';
}

/** Truck fuel that IFTA figures omit, because it lacks a jurisdiction or gallons. */
export function isUncountedFuel(expense: ExpenseData): boolean {
  return isTruckFuel(expense) && !(expense.jurisdiction && expense.gallons);
}

/** Pending miles are not included. Jurisdictions are in alphabetical order. */
export function groupActivityByJurisdiction({ shifts, expenses }: QuarterRecords): [Jurisdiction, Activity[]][] {
  const groups = new Map<Jurisdiction, Activity[]>();
  function addActivity(jurisdiction: Jurisdiction | null, activity: Activity): void {
    if (!jurisdiction || activity.miles + activity.gallons === 0) return;
    const activities = groups.get(jurisdiction) ?? [];
    activities.push(activity);
    groups.set(jurisdiction, activities);
  }

  for (const shift of shifts) {
    for (const { jurisdiction, miles } of shift.miles)
      addActivity(jurisdiction, { date: shift.startDate, miles, gallons: 0 });
  }
  for (const { jurisdiction, date, gallons } of expenses.filter(isTruckFuel)) {
    addActivity(jurisdiction, { date, miles: 0, gallons: gallons ?? 0 });
  }
  return [...groups].sort(([first], [second]) => (first < second ? -1 : 1));
}

export function sumActivity(activities: Omit<Activity, 'date'>[]): Omit<Activity, 'date'> {
  return {
    miles: sumDecimals(activities.map((activity) => activity.miles)),
    gallons: sumDecimals(activities.map((activity) => activity.gallons)),
  };
}

export function sumPendingMiles(shifts: Shift[]): number {
  return sumDecimals(
    shifts
      .flatMap((shift) => shift.miles)
      .filter((row) => row.jurisdiction === null)
      .map((row) => row.miles),
  );
}
