import type { Jurisdiction } from '../jurisdictions/codes';
import { sumDecimals } from '../numbers/sumDecimals';
import { getOdometerMiles, type JurisdictionMiles, type ShiftData } from '../records/shift';

/** An odometer shows whole miles, so a smaller difference is rounding. */
export const MIN_UNACCOUNTED_MILES = 1;
/** Miles are shown to one decimal, so a typed value within this distance of the real one means all of it. */
export const DISPLAY_TOLERANCE_MILES = 0.05;

export type ShiftMiles = Pick<ShiftData, 'miles' | 'totalMiles'>;

export function createMeasuredRow(jurisdiction: Jurisdiction | null, miles: number): JurisdictionMiles {
  return { jurisdiction, miles, adjusted: false, measuredMiles: null };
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

/** Sets one jurisdiction's miles and keeps the measured value. Setting the measured value undoes the adjustment. */
export function adjustMiles(rows: JurisdictionMiles[], jurisdiction: Jurisdiction | null, miles: number): ShiftMiles {
  const row = getRow(rows, jurisdiction);
  const measuredMiles = row.measuredMiles ?? row.miles;
  const newRow =
    miles === measuredMiles
      ? createMeasuredRow(jurisdiction, miles)
      : { jurisdiction, miles, adjusted: true, measuredMiles };
  return buildShiftMiles(replaceRow(rows, newRow));
}

export function addMiles(rows: JurisdictionMiles[], jurisdiction: Jurisdiction | null, miles: number): ShiftMiles {
  return adjustMiles(rows, jurisdiction, sumDecimals([getJurisdictionMiles(rows, jurisdiction), miles]));
}

/** Moves up to `miles` from Pending to `jurisdiction`. The total does not change. */
export function assignPendingMiles(rows: JurisdictionMiles[], jurisdiction: Jurisdiction, miles: number): ShiftMiles {
  const pendingMiles = getJurisdictionMiles(rows, null);
  const movedMiles = pendingMiles - miles <= DISPLAY_TOLERANCE_MILES ? pendingMiles : miles;
  return addMiles(addMiles(rows, null, -movedMiles).miles, jurisdiction, movedMiles);
}

/** Restores the measured value. Miles that had been assigned from Pending return there instead of disappearing. */
export function undoAdjustment(rows: JurisdictionMiles[], jurisdiction: Jurisdiction): ShiftMiles {
  const row = getRow(rows, jurisdiction);
  const pendingRow = getRow(rows, null);
  const measuredMiles = row.measuredMiles ?? row.miles;
  const restored = adjustMiles(rows, jurisdiction, measuredMiles);
  if (pendingRow.measuredMiles === null || row.miles <= measuredMiles) return restored;

  const pendingMiles = sumDecimals([pendingRow.miles, row.miles, -measuredMiles]);
  const isFullyReturned = pendingRow.measuredMiles - pendingMiles <= DISPLAY_TOLERANCE_MILES;
  return adjustMiles(restored.miles, null, isFullyReturned ? pendingRow.measuredMiles : pendingMiles);
}

/** Miles that the odometer readings show and the shift does not. */
export function getUnaccountedMiles({
  startOdo,
  endOdo,
  totalMiles,
}: Pick<ShiftData, 'startOdo' | 'endOdo' | 'totalMiles'>): number {
  if (startOdo === null || endOdo === null) return 0;
  const differenceMiles = sumDecimals([getOdometerMiles(startOdo, endOdo), -totalMiles]);
  return differenceMiles >= MIN_UNACCOUNTED_MILES ? differenceMiles : 0;
}
