import { millisecondsInMinute } from 'date-fns/constants';
import { convertMphToMps, getDistanceM, interpolateCoordinates, METRES_PER_MILE } from './distance';
import { findRejectingFilter, type FilterName, type Fix } from './fixFilters';

const MAX_SPEED_MPS = convertMphToMps(90);
const MAX_CONSECUTIVE_OUTLIERS = 3;
const MIN_SEGMENT_M = 10;
const MIN_MOVING_SPEED_MPS = 2.5;
const MIN_GAP_MS = 3 * millisecondsInMinute;
const MAX_STRAY_M = 500;
const MAX_SEGMENT_M = 250;

/** Everything that the odometer remembers between batches. It is stored with the miles, in one transaction. */
export interface OdometerState {
  /** The time of Start or the latest Resume. */
  trackingSince: number;
  /** The last counted fix. Distance is measured from here, so slow movement adds up instead of reading as jitter. */
  anchor: Fix | null;
  /** The anchor that a jump replaced, until a segment confirms the new one. */
  anchorBeforeJump: Fix | null;
  /** The total length of jumps. */
  uncreditedM: number;
  /** The last counted or jitter fix. Speed is measured from here. */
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
  /** Over a mile may be missing or was estimated, so the driver must check the shift. */
  hasGap: boolean;
}

export function createOdometerState(trackingSince: number): OdometerState {
  return {
    trackingSince,
    anchor: null,
    anchorBeforeJump: null,
    uncreditedM: 0,
    lastPlausibleFix: null,
    lastFixAt: null,
    consecutiveOutliers: 0,
  };
}

function isTooFast(from: Fix, to: Fix): boolean {
  return getDistanceM(from, to) / ((to.at - from.at) / 1000) > MAX_SPEED_MPS;
}

function isMoving({ speedMps }: Fix): boolean {
  return (speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
}

/**
 * Unless a fix reports movement, the threshold rises: a parked receiver drifts by about its accuracy, and after a long
 * silence it may send one stray fix. The anchor stays, so real movement is still counted at a later fix.
 */
function isJitter(anchor: Fix, previousFix: Fix, fix: Fix): boolean {
  const driftM = 2 * ((anchor.accuracyM ?? 0) + (fix.accuracyM ?? 0));
  const strayM = fix.at - previousFix.at > MIN_GAP_MS ? MAX_STRAY_M : 0;
  return getDistanceM(anchor, fix) < (isMoving(fix) ? MIN_SEGMENT_M : Math.max(MIN_SEGMENT_M, driftM, strayM));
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

function startLeg({ state, points }: OdometerResult, fix: Fix): void {
  state.anchorBeforeJump = state.anchor;
  state.anchor = fix;
  points.push({ ...fix, miles: 0 });
}

/** Starts a leg at the first usable fix. Any driving before a late one is unknown. */
function acceptFirstFix(result: OdometerResult, fix: Fix): void {
  if (fix.at - result.state.trackingSince > MIN_GAP_MS) result.hasGap = true;
  startLeg(result, fix);
}

/** Moves the anchor without credit. Just after Start or Resume, that only corrects the receiver's first fix. */
function acceptJump(result: OdometerResult, anchor: Fix, fix: Fix): void {
  const { state } = result;
  if (fix.at - state.trackingSince > MIN_GAP_MS) state.uncreditedM += getDistanceM(anchor, fix);
  if (state.uncreditedM > METRES_PER_MILE) result.hasGap = true;
  startLeg(result, fix);
}

function countSegment(result: OdometerResult, from: Fix, fix: Fix): void {
  const distanceM = getDistanceM(from, fix);
  if (fix.at - from.at > MIN_GAP_MS && distanceM > METRES_PER_MILE) result.hasGap = true;
  for (const point of splitSegment(from, fix, distanceM)) result.points.push(point);
  result.state.anchor = fix;
  result.state.anchorBeforeJump = null;
}

/** Returns false when the fix is dropped as an outlier. */
function applyFix(result: OdometerResult, fix: Fix): boolean {
  const { anchor, anchorBeforeJump, lastPlausibleFix, consecutiveOutliers } = result.state;
  if (!anchor || !lastPlausibleFix) {
    acceptFirstFix(result, fix);
  } else if (!isTooFast(lastPlausibleFix, fix)) {
    if (!isJitter(anchor, lastPlausibleFix, fix)) countSegment(result, anchor, fix);
  } else if (anchorBeforeJump && isMoving(fix) && !isTooFast(anchorBeforeJump, fix)) {
    // The jump was a burst of outliers after all, and the truck is back on its earlier course.
    result.points.push({ ...anchorBeforeJump, miles: 0 });
    countSegment(result, anchorBeforeJump, fix);
  } else if (consecutiveOutliers + 1 >= MAX_CONSECUTIVE_OUTLIERS) {
    acceptJump(result, anchor, fix);
  } else {
    return false;
  }
  return true;
}

export function advanceOdometer(previousState: OdometerState, fixes: Fix[], nowMs: number): OdometerResult {
  const state = { ...previousState };
  const result: OdometerResult = { state, points: [], dropReasons: [], hasGap: false };

  for (const fix of [...fixes].sort((first, second) => first.at - second.at)) {
    const rejectingFilter = findRejectingFilter(fix, { ...state, nowMs });
    if (rejectingFilter) {
      result.dropReasons.push(rejectingFilter);
      continue;
    }
    state.lastFixAt = fix.at;
    if (applyFix(result, fix)) {
      state.consecutiveOutliers = 0;
      state.lastPlausibleFix = fix;
    } else {
      state.consecutiveOutliers += 1;
      result.dropReasons.push('excessive_speed');
    }
  }
  return result;
}
