import { millisecondsInMinute } from 'date-fns/constants';
import type { Coordinates } from './distance';

const MAX_ACCURACY_M = 50;

/** One position from the receiver. */
export interface Fix extends Coordinates {
  accuracyM: number | null;
  /** An unknown speed is `null`, −1 on iOS or 0 on Android. */
  speedMps: number | null;
  at: number;
}

interface FilterContext {
  /** The time of Start or the latest Resume. */
  trackingSince: number;
  lastFixAt: number | null;
  nowMs: number;
}

const FILTERS = {
  invalid_position: ({ lat, lng }) => !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180) || (lat === 0 && lng === 0),
  low_accuracy: ({ accuracyM }) => !(accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M),
  ahead_of_clock: ({ at }, { nowMs }) => !(at <= nowMs + millisecondsInMinute),
  before_start: ({ at }, { trackingSince }) => at < trackingSince,
  not_newer: ({ at }, { lastFixAt }) => lastFixAt !== null && at <= lastFixAt,
} satisfies Record<string, (fix: Fix, context: FilterContext) => boolean>;

export type FilterName = keyof typeof FILTERS;
const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];

export function findRejectingFilter(fix: Fix, context: FilterContext): FilterName | null {
  return FILTER_NAMES.find((name) => FILTERS[name](fix, context)) ?? null;
}
