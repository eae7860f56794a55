import CheapRuler from 'cheap-ruler';
import { minBy } from 'es-toolkit';
import testPointInPolygon from 'point-in-polygon-hao';
import type { Coordinates } from '../mileage/distance';
import type { BoundaryIndex, Position } from './boundaryIndex';
import type { Jurisdiction } from './codes';

/** Bridges, causeways and the seams between data sources lie in no polygon. */
const MAX_NEAREST_DISTANCE_KM = 15;

export interface JurisdictionResolver {
  /** Returns `null` for a point that belongs to no known jurisdiction. */
  resolvePoint(point: Coordinates): Jurisdiction | null;
}

export function findContainingJurisdiction(index: BoundaryIndex, position: Position): Jurisdiction | null {
  const candidates = index.findPolygons([...position, ...position]);
  // The test returns 0 for a point on the outline.
  return candidates.find(({ rings }) => testPointInPolygon(position, rings) !== false)?.jurisdiction ?? null;
}

function findNearestJurisdiction(index: BoundaryIndex, position: Position): Jurisdiction | null {
  const ruler = new CheapRuler(position[1], 'kilometers');
  const outlines = index
    .findPolygons(ruler.bufferPoint(position, MAX_NEAREST_DISTANCE_KM))
    .flatMap(({ jurisdiction, rings }) =>
      rings.map((ring) => ({
        jurisdiction,
        distanceKm: ruler.distance(position, ruler.pointOnLine(ring, position).point),
      })),
    );
  const nearest = minBy(outlines, (outline) => outline.distanceKm);
  return nearest && nearest.distanceKm <= MAX_NEAREST_DISTANCE_KM ? nearest.jurisdiction : null;
}

export function createBoundaryResolver(index: BoundaryIndex): JurisdictionResolver {
  return {
    resolvePoint: ({ lat, lng }) =>
      findContainingJurisdiction(index, [lng, lat]) ?? findNearestJurisdiction(index, [lng, lat]),
  };
}
