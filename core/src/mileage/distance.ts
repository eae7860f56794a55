export const METRES_PER_MILE = 1609.344;
const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The haversine distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + longitudeScale * longitudeTerm)));
}

export function interpolateCoordinates(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

export function convertMphToMps(speedMph: number): number {
  return (speedMph * METRES_PER_MILE) / 3600;
}
