import { millisecondsInMinute } from 'date-fns/constants';
import { getDistanceM, METRES_PER_MILE, type Coordinates } from './distance';

const LOOKUP_INTERVAL_MS = 2 * millisecondsInMinute;
const CROSSING_RADIUS_M = 5 * METRES_PER_MILE;

interface LookupHistory {
  lastLookupAt: number | null;
  lastCrossing: Coordinates | null;
}

export function isLookupDue(
  { lastLookupAt, lastCrossing }: LookupHistory,
  position: Coordinates,
  nowMs: number,
): boolean {
  // The absolute value keeps lookups running after the clock is set back.
  if (lastLookupAt === null || Math.abs(nowMs - lastLookupAt) >= LOOKUP_INTERVAL_MS) return true;
  return lastCrossing !== null && getDistanceM(lastCrossing, position) <= CROSSING_RADIUS_M;
}
