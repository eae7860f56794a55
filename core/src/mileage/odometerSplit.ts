import type { Jurisdiction } from '../jurisdictions/codes';
import { sumDecimals } from '../numbers/decimals';
import { buildShiftMiles, createMeasuredRow, type ShiftMiles } from './shiftMiles';

interface SplitEntry {
  jurisdiction: Jurisdiction | null;
  /** `null` takes the remainder. */
  miles: number | null;
}

export function getRemainingMiles(odometerMiles: number, entries: SplitEntry[]): number {
  return sumDecimals([odometerMiles, ...entries.map((entry) => -(entry.miles ?? 0))]);
}

/** Distributes an odometer distance. The remainder goes to the entry without miles, or else to Pending. */
export function splitOdometerMiles(odometerMiles: number, entries: SplitEntry[]): ShiftMiles {
  const remainderEntry = entries.find((entry) => entry.jurisdiction !== null && entry.miles === null);
  const parts = [
    ...entries,
    { jurisdiction: remainderEntry?.jurisdiction ?? null, miles: getRemainingMiles(odometerMiles, entries) },
  ];
  const rows = [...new Set(parts.map((part) => part.jurisdiction))].map((jurisdiction) =>
    createMeasuredRow(
      jurisdiction,
      sumDecimals(parts.filter((part) => part.jurisdiction === jurisdiction).map((part) => part.miles ?? 0)),
    ),
  );
  return buildShiftMiles(rows);
}
