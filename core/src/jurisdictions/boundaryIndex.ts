import polyline from '@mapbox/polyline';
import { memoize } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { Jurisdiction } from './codes';

/** Five decimals of a degree are about one metre. */
export const BOUNDARY_PRECISION = 5;

export type Position = [lng: number, lat: number];
export type BoundingBox = [west: number, south: number, east: number, north: number];

/** One entry of `boundaries.json`. Rings are encoded polylines: the outline first, then any holes. */
export interface EncodedPolygon {
  code: Jurisdiction;
  box: BoundingBox;
  rings: string[];
}

export interface BoundaryPolygon {
  jurisdiction: Jurisdiction;
  rings: Position[][];
}

export interface BoundaryIndex {
  /** Returns the polygons whose bounding boxes intersect `box`, the most accurate source first. */
  findPolygons(box: BoundingBox): BoundaryPolygon[];
}

/** Only bounding boxes are indexed; a polygon is decoded when a search first reaches it. */
export function createBoundaryIndex(encodedPolygons: EncodedPolygon[]): BoundaryIndex {
  const index = new Flatbush(encodedPolygons.length);
  for (const { box } of encodedPolygons) index.add(...box);
  index.finish();

  const decodePolygon = memoize(({ code, rings }: EncodedPolygon): BoundaryPolygon => ({
    jurisdiction: code,
    rings: rings.map((ring) => polyline.decode(ring, BOUNDARY_PRECISION)),
  }));

  return {
    findPolygons: (box) =>
      index
        .search(...box)
        .sort((first, second) => first - second)
        .flatMap((polygonIndex) => encodedPolygons[polygonIndex] ?? [])
        .map((polygon) => decodePolygon(polygon)),
  };
}

/** Imports the data on demand, so that it costs nothing at launch. */
export async function loadBoundaryIndex(): Promise<BoundaryIndex> {
  const { default: encodedPolygons } = await import('./boundaries.json');
  return createBoundaryIndex(encodedPolygons as EncodedPolygon[]);
}
