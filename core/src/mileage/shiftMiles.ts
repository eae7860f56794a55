import type { Jurisdiction } from '../jurisdictions/codes';
import { sumDecimals } from '../numbers/decimals';
import { getOdometerMiles, type JurisdictionMiles, type ShiftData } from '../records/shift';

/** An odometer shows whole miles, so a smaller difference is rounding. */
export const MIN_UNACCOUNTED_MILES = 1;
/** Miles are shown to one decimal, so a typed value within this distance of the real one means all of it. */
export const DISPLAY_TOLERANCE_MILES = 0.05;
const FLOAT_TOLERANCE_MILES = 1e-9;
const ODOMETER_ERROR_RATIO = 0.03;

export type ShiftMiles = Pick<ShiftData, 'miles' | 'totalMiles'>;

export function createMeasuredRow(jurisdiction: Jurisdiction | null, miles: number): JurisdictionMiles {
  return { jurisdiction, miles, adjusted: false, measuredMiles: null, assignedMiles: 0 };
}

/** Drops empty rows and derives the total, so that the two can never disagree. */
export function buildShiftMiles(rows: JurisdictionMiles[]): ShiftMiles {
  const miles = rows.filter((row) => row.miles > 0 || row.adjusted);
  return { miles, totalMiles: sumDecimals(miles.map((row) => row.miles)) };
}

function getRow(rows: JurisdictionMiles[], jurisdiction: Jurisdiction | null): JurisdictionMiles {
  return rows.find((row) => row.jurisdiction === jurisdiction) ?? createMeasuredRow(jurisdiction, 0);
}

function replaceRow(rows: JurisdictionMiles[], newRow: JurisdictionMiles): JurisdictionMiles[] {
  const hasRow = rows.some((row) => row.jurisdiction === newRow.jurisdiction);
  return hasRow ? rows.map((row) => (row.jurisdiction === newRow.jurisdiction ? newRow : row)) : [...rows, newRow];
}

export function getJurisdictionMiles(rows: JurisdictionMiles[], jurisdiction: Jurisdiction | null): number {
  return getRow(rows, jurisdiction).miles;
}

export function addMeasuredMiles(
  rows: JurisdictionMiles[],
  jurisdiction: Jurisdiction | null,
  miles: number,
): JurisdictionMiles[] {
  return replaceRow(rows, createMeasuredRow(jurisdiction, getJurisdictionMiles(rows, jurisdiction) + miles));
}

/** Keeps the measured value beside the new one. Setting the measured value clears the adjustment. */
function setRowMiles(row: JurisdictionMiles, miles: number): JurisdictionMiles {
  const measuredMiles = row.measuredMiles ?? row.miles;
  const isMeasuredValue = Math.abs(miles - measuredMiles) < FLOAT_TOLERANCE_MILES;
  return isMeasuredValue
    ? createMeasuredRow(row.jurisdiction, measuredMiles)
    : { ...row, miles, adjusted: true, measuredMiles };
}

export function adjustMiles(rows: JurisdictionMiles[], jurisdiction: Jurisdiction | null, miles: number): ShiftMiles {
  return buildShiftMiles(replaceRow(rows, setRowMiles(getRow(rows, jurisdiction), miles)));
}

export function addMiles(rows: JurisdictionMiles[], jurisdiction: Jurisdiction | null, miles: number): ShiftMiles {
  return adjustMiles(rows, jurisdiction, sumDecimals([getJurisdictionMiles(rows, jurisdiction), miles]));
}

/** Moves up to `miles` from Pending to `jurisdiction`. The total does not change. */
export function assignPendingMiles(rows: JurisdictionMiles[], jurisdiction: Jurisdiction, miles: number): ShiftMiles {
  const pendingMiles = getJurisdictionMiles(rows, null);
  const movedMiles = pendingMiles - miles <= DISPLAY_TOLERANCE_MILES ? pendingMiles : miles;
  const row = getRow(rows, jurisdiction);
  const markedRows = replaceRow(rows, { ...row, assignedMiles: sumDecimals([row.assignedMiles, movedMiles]) });
  return addMiles(addMiles(markedRows, jurisdiction, movedMiles).miles, null, -movedMiles);
}

/** Restores the measured value. Miles that had been assigned from Pending return there instead of disappearing. */
export function undoAdjustment(rows: JurisdictionMiles[], jurisdiction: Jurisdiction): ShiftMiles {
  const { measuredMiles, miles, assignedMiles } = getRow(rows, jurisdiction);
  return addMiles(adjustMiles(rows, jurisdiction, measuredMiles ?? miles).miles, null, assignedMiles);
}

/** Sets the measured miles to zero, as an adjustment. Miles assigned from Pending return there. */
export function removeJurisdiction(rows: JurisdictionMiles[], jurisdiction: Jurisdiction): ShiftMiles {
  return adjustMiles(undoAdjustment(rows, jurisdiction).miles, jurisdiction, 0);
}

type ShiftDistances = Pick<ShiftData, 'startOdo' | 'endOdo' | 'totalMiles'>;

function getOdometerSurplus({ startOdo, endOdo, totalMiles }: ShiftDistances): number {
  return startOdo === null || endOdo === null ? 0 : sumDecimals([getOdometerMiles(startOdo, endOdo), -totalMiles]);
}

/** Miles that the odometer readings show and the shift does not. */
export function getUnaccountedMiles(shift: ShiftDistances): number {
  const surplusMiles = getOdometerSurplus(shift);
  return surplusMiles >= MIN_UNACCOUNTED_MILES ? surplusMiles : 0;
}

/** Miles that the shift has and the odometer does not, as on a ferry, beyond an odometer's own error. */
export function getExcessMiles(shift: ShiftDistances): number {
  const excessMiles = -getOdometerSurplus(shift);
  return excessMiles > MIN_UNACCOUNTED_MILES + shift.totalMiles * ODOMETER_ERROR_RATIO ? excessMiles : 0;
}
