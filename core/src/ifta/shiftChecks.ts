import { groupBy, sortBy } from 'es-toolkit';
import {
  getExcessMiles,
  getJurisdictionMiles,
  getUnaccountedMiles,
  MIN_UNACCOUNTED_MILES,
} from '../mileage/shiftMiles';
import type { Shift } from '../records/shift';

export interface ShiftFinding {
  kind: 'pending_miles' | 'gps_gap' | 'overlap' | 'unaccounted_miles' | 'excess_miles' | 'missing_shift';
  shift: Shift;
  /** The miles in question. */
  miles: number;
}

type Interval = [start: number | null, end: number | null];

function findOverlappingShifts(shifts: Shift[], getInterval: (shift: Shift) => Interval): Shift[] {
  const intervals = shifts.flatMap((shift) => {
    const [start, end] = getInterval(shift);
    return start !== null && end !== null && end > start ? { shift, start, end } : [];
  });
  const overlapping: Shift[] = [];
  let latestEnding: (typeof intervals)[number] | undefined;
  for (const interval of sortBy(intervals, ['start'])) {
    if (latestEnding && interval.start < latestEnding.end) overlapping.push(latestEnding.shift, interval.shift);
    if (!latestEnding || interval.end > latestEnding.end) latestEnding = interval;
  }
  return overlapping;
}

/** Finds shifts of one truck that start at a higher reading than the earlier shifts account for. */
function findMissingShifts(unitShifts: Shift[]): ShiftFinding[] {
  const findings: ShiftFinding[] = [];
  let expectedOdo: number | null = null;
  for (const shift of sortBy(unitShifts, ['startDate', 'startedAt', 'startOdo'])) {
    const miles = shift.startOdo !== null && expectedOdo !== null ? shift.startOdo - expectedOdo : 0;
    if (miles >= MIN_UNACCOUNTED_MILES) findings.push({ kind: 'missing_shift', shift, miles });
    const startOdo: number | null = shift.startOdo ?? expectedOdo;
    expectedOdo = shift.endOdo ?? (startOdo === null ? null : startOdo + shift.totalMiles);
  }
  return findings;
}

/** Marking a shift as reviewed clears its findings, except for Pending miles. */
export function checkShifts(shifts: Shift[]): ShiftFinding[] {
  const shiftsByUnit = Object.values(groupBy(shifts, (shift) => `unit:${shift.unitNumber?.toLowerCase()}`));
  const overlappingShifts = new Set([
    ...findOverlappingShifts(shifts, (shift) => [shift.startedAt, shift.endedAt]),
    ...shiftsByUnit.flatMap((unitShifts) =>
      findOverlappingShifts(unitShifts, (shift) => [shift.startOdo, shift.endOdo]),
    ),
  ]);

  const findings = shiftsByUnit.flatMap(findMissingShifts);
  for (const shift of shifts) {
    const pendingMiles = getJurisdictionMiles(shift.miles, null);
    const unaccountedMiles = getUnaccountedMiles(shift);
    const excessMiles = getExcessMiles(shift);
    if (pendingMiles > 0) findings.push({ kind: 'pending_miles', shift, miles: pendingMiles });
    if (unaccountedMiles > 0) findings.push({ kind: 'unaccounted_miles', shift, miles: unaccountedMiles });
    if (excessMiles > 0) findings.push({ kind: 'excess_miles', shift, miles: excessMiles });
    if (shift.hasGap) findings.push({ kind: 'gps_gap', shift, miles: shift.totalMiles });
    if (overlappingShifts.has(shift)) findings.push({ kind: 'overlap', shift, miles: shift.totalMiles });
  }
  return findings.filter(({ kind, shift }) => kind === 'pending_miles' || !shift.reviewed);
}
