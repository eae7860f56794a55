import { getDistanceM, interpolateCoordinates, type Coordinates } from '@hubmile/core/mileage/distance';

interface Route {
  label: string;
  waypoints: Coordinates[];
}

const KANSAS_NEBRASKA_LINE = { lat: 40.002, lng: -97.614 };
const MILES_PER_DEGREE_OF_LATITUDE = 69.0934;

/** A point on US-81, north of the Kansas-Nebraska line by `miles`, or south of it when negative. */
export function getPointFromStateLine(miles: number): Coordinates {
  return { ...KANSAS_NEBRASKA_LINE, lat: KANSAS_NEBRASKA_LINE.lat + miles / MILES_PER_DEGREE_OF_LATITUDE };
}

function convertToWaypoints(pairs: [lat: number, lng: number][]): Coordinates[] {
  return pairs.map(([lat, lng]) => ({ lat, lng }));
}

// prettier-ignore
export const ROUTES = {
  stateLine: { label: 'US-81: 12 mi in Kansas, 8 mi in Nebraska', waypoints: [-12, 8].map(getPointFromStateLine) },
  fiveMiles: { label: 'US-81: 5 mi further north', waypoints: [8, 13].map(getPointFromStateLine) },
  interstate: {
    label: 'I-80: Joliet to Cheyenne',
    waypoints: convertToWaypoints([
      [41.51, -88.1], [41.38, -88.45], [41.37, -89.4], [41.44, -90.33], [41.6, -90.4], [41.6, -90.68],
      [41.69, -91.55], [41.69, -92.75], [41.65, -93.6], [41.59, -93.79], [41.49, -94.6], [41.5, -95.55],
      [41.23, -95.85], [41.21, -96.1], [40.88, -96.6], [40.82, -96.8], [40.82, -98.38], [40.67, -99.08],
      [40.74, -99.75], [41.11, -100.76], [41.11, -101.72], [41.03, -102.15], [41.11, -102.97], [41.21, -103.66],
      [41.16, -104.35], [41.11, -104.8],
    ]),
  },
  canada: {
    label: 'I-29: Grand Forks to Winnipeg',
    waypoints: convertToWaypoints([
      [47.92, -97.09], [48.2, -97.19], [48.57, -97.19], [48.97, -97.26], [49.0, -97.24], [49.14, -97.3],
      [49.35, -97.37], [49.57, -97.19], [49.8, -97.16],
    ]),
  },
} satisfies Record<string, Route>;

export type RouteId = keyof typeof ROUTES;

/** The position after `distanceM` along the route, which stops at its end. */
export function locateOnRoute(
  waypoints: Coordinates[],
  distanceM: number,
): { position: Coordinates; isAtEnd: boolean } {
  let remainingM = distanceM;
  for (const [index, from] of waypoints.entries()) {
    const to = waypoints[index + 1];
    if (!to) return { position: from, isAtEnd: true };
    const legM = getDistanceM(from, to);
    if (remainingM < legM) return { position: interpolateCoordinates(from, to, remainingM / legM), isAtEnd: false };
    remainingM -= legM;
  }
  throw new Error('waypoints is empty');
}
