import { addCalendarDays, isInRange, type DateRange } from '../calendar/calendarDate';
import { getQuarterRange, type Quarter } from '../calendar/quarter';
import type { QuarterRecords } from './activity';
import { checkFuel, type FuelFinding } from './fuelChecks';
import type { QuarterRates } from './rates';
import { checkShifts, type ShiftFinding } from './shiftChecks';
import { computeTaxReturn, type TaxReturn } from './taxReturn';

// New Jersey's portal refuses a return outside this range.
const MIN_PLAUSIBLE_MPG = 4;
const MAX_PLAUSIBLE_MPG = 10;
const NEIGHBOUR_DAYS = 14;

export type Finding = ShiftFinding | FuelFinding;

export interface Filing {
  taxReturn: TaxReturn;
  /** Blocking findings come first. */
  findings: Finding[];
  isMpgImplausible: boolean;
}

/** These findings would make every dollar figure wrong, because they change the MPG or hide taxable miles. */
export function isBlockingFinding({ kind }: Finding): boolean {
  return kind === 'pending_miles' || kind === 'uncounted_fuel';
}

/** Overlaps and odometer gaps are found by comparing a shift with its neighbours, which may lie outside `range`. */
export function widenToNeighbours({ from, to }: DateRange): DateRange {
  return { from: addCalendarDays(from, -NEIGHBOUR_DAYS), to: addCalendarDays(to, NEIGHBOUR_DAYS) };
}

function withholdDollarFigures(taxReturn: TaxReturn): TaxReturn {
  return { ...taxReturn, lines: taxReturn.lines.map((line) => ({ ...line, taxCents: null })), totalCents: null };
}

/** `shifts` may include the quarter's neighbours; `expenses` are the quarter's. */
export function prepareFiling(
  quarter: Quarter,
  { shifts, expenses }: QuarterRecords,
  rates: QuarterRates | null,
): Filing {
  const range = getQuarterRange(quarter);
  const records = { shifts: shifts.filter((shift) => isInRange(shift.startDate, range)), expenses };
  const findings = [
    ...checkShifts(shifts).filter(({ shift }) => isInRange(shift.startDate, range)),
    ...checkFuel(records),
  ];
  const blockingFindings = findings.filter(isBlockingFinding);
  const taxReturn = computeTaxReturn(quarter, records, rates);
  const { mpg } = taxReturn;
  return {
    taxReturn: blockingFindings.length > 0 ? withholdDollarFigures(taxReturn) : taxReturn,
    findings: [...blockingFindings, ...findings.filter((finding) => !isBlockingFinding(finding))],
    isMpgImplausible: mpg !== null && (mpg < MIN_PLAUSIBLE_MPG || mpg > MAX_PLAUSIBLE_MPG),
  };
}
