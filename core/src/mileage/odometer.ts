import { millisecondsInMinute } from 'date-fns/constants';
import { convertMphToMps, getDistanceM, interpolateCoordinates, METRES_PER_MILE } from './distance';
import { findRejectingFilter, type FilterName, type Fix } from './fixFilters';

const MAX_SPEED_MPS = convertMphToMps(90);
const MAX_CONSECUTIVE_OUTLIERS = 3;
const MIN_SEGMENT_M = 10;
const MIN_MOVING_SPEED_MPS = 2.5;
const MIN_GAP_MS = 10 * millisecondsInMinute;
const MAX_SEGMENT_M = 250;

/** Everything that the odometer remembers between batches. It is stored with the miles, in one transaction. */
export interface OdometerState {
  /** The time of Start or the latest Resume. */
  trackingSince: number;
  /** The last counted fix. Distance is measured from here, so slow movement adds up instead of reading as jitter. */
  anchor: Fix | null;
  /** The last counted or jitter fix. Speed is measured from here, so a long stop cannot make an outlier look slow. */
  lastPlausibleFix: Fix | null;
  lastFixAt: number | null;
  consecutiveOutliers: number;
}

/** The end point of a counted segment. A point with zero miles starts a new leg of the route. */
export interface CountedPoint extends Fix {
  miles: number;
}

export type DropReason = FilterName | 'excessive_speed';

interface OdometerResult {
  state: OdometerState;
  points: CountedPoint[];
  dropReasons: DropReason[];
  /** Over a mile was estimated as a straight line after more than 10 minutes without a fix. */
  hasGap: boolean;
  /** The anchor moved over a mile without credit. */
  hasJump: boolean;
}

export function createOdometerState(trackingSince: number): OdometerState {
  return { trackingSince, anchor: null, lastPlausibleFix: null, lastFixAt: null, consecutiveOutliers: 0 };
}

function isTooFast(from: Fix, to: Fix): boolean {
  return getDistanceM(from, to) / ((to.at - from.at) / 1000) > MAX_SPEED_MPS;
}

/** A parked receiver drifts by about its accuracy, so the threshold rises unless the fix reports movement. */
function isJitter(anchor: Fix, fix: Fix, distanceM: number): boolean {
  const isMoving = (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
  const driftM = isMoving ? 0 : 2 * ((anchor.accuracyM ?? 0) + (fix.accuracyM ?? 0));
  return distanceM < Math.max(MIN_SEGMENT_M, driftM);
}

/** Splits a long segment, so that each jurisdiction along it is credited with its part. */
function splitSegment(from: Fix, to: Fix, distanceM: number): CountedPoint[] {
  const segmentCount = Math.ceil(distanceM / MAX_SEGMENT_M);
  const miles = distanceM / segmentCount / METRES_PER_MILE;
  return Array.from({ length: segmentCount }, (_, index) => {
    const fraction = (index + 1) / segmentCount;
    const at = Math.round(from.at + (to.at - from.at) * fraction);
    return { ...to, ...interpolateCoordinates(from, to, fraction), at, miles };
  });
}

export function advanceOdometer(previousState: OdometerState, fixes: Fix[], nowMs: number): OdometerResult {
  const state = { ...previousState };
  const result: OdometerResult = { state, points: [], dropReasons: [], hasGap: false, hasJump: false };

  for (const fix of [...fixes].sort((first, second) => first.at - second.at)) {
    const { anchor, lastPlausibleFix, trackingSince, lastFixAt } = state;
    const rejectingFilter = findRejectingFilter(fix, { trackingSince, lastFixAt, nowMs });
    if (rejectingFilter) {
      result.dropReasons.push(rejectingFilter);
      continue;
    }
    state.lastFixAt = fix.at;

    const isOutlier = lastPlausibleFix !== null && isTooFast(lastPlausibleFix, fix);
    if (isOutlier && state.consecutiveOutliers + 1 < MAX_CONSECUTIVE_OUTLIERS) {
      state.consecutiveOutliers += 1;
      result.dropReasons.push('excessive_speed');
      continue;
    }
    state.consecutiveOutliers = 0;
    state.lastPlausibleFix = fix;

    // Consecutive outliers mean that the anchor was the wrong one, so it moves without credit.
    if (!anchor || isOutlier) {
      if (anchor && getDistanceM(anchor, fix) > METRES_PER_MILE) result.hasJump = true;
      state.anchor = fix;
      result.points.push({ ...fix, miles: 0 });
      continue;
    }

    const distanceM = getDistanceM(anchor, fix);
    if (isJitter(anchor, fix, distanceM)) continue;
    if (fix.at - anchor.at > MIN_GAP_MS && distanceM > METRES_PER_MILE) result.hasGap = true;
    for (const point of splitSegment(anchor, fix, distanceM)) result.points.push(point);
    state.anchor = fix;
  }
  return result;
}
