import type { Position } from '@hubmile/core/jurisdictions/boundaryIndex';
import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import simplify from 'simplify-js';
import type { SourcePolygon } from './sources';

const CELL_DEGREES = 0.1;
const NEIGHBOUR_OFFSETS = [-CELL_DEGREES, 0, CELL_DEGREES];
// Both tolerances are well under the resolver's 15 km search radius, so a coastal road still resolves.
const COAST_TOLERANCE_DEGREES = 0.01;
const ARCTIC_TOLERANCE_DEGREES = 0.08;
const ARCTIC_LATITUDE = 60;
export const MIN_RING_VERTICES = 4;

function getCellKey(lng: number, lat: number): string {
  return `${Math.floor(lng / CELL_DEGREES)},${Math.floor(lat / CELL_DEGREES)}`;
}

/** Maps each grid cell to the jurisdictions whose outlines pass through it. */
function mapOutlineCells(polygons: SourcePolygon[]): Map<string, Set<Jurisdiction>> {
  const cells = new Map<string, Set<Jurisdiction>>();
  for (const { code, rings } of polygons) {
    for (const ring of rings) {
      for (const [index, [lng, lat]] of ring.entries()) {
        const [nextLng, nextLat] = ring[index + 1] ?? [lng, lat];
        const stepCount = 1 + Math.ceil(Math.hypot(nextLng - lng, nextLat - lat) / CELL_DEGREES);
        for (let step = 0; step < stepCount; step++) {
          const key = getCellKey(
            lng + ((nextLng - lng) * step) / stepCount,
            lat + ((nextLat - lat) * step) / stepCount,
          );
          cells.set(key, (cells.get(key) ?? new Set<Jurisdiction>()).add(code));
        }
      }
    }
  }
  return cells;
}

function isArctic(vertices: Position[]): boolean {
  return vertices.every(([, lat]) => lat > ARCTIC_LATITUDE);
}

/** Simplifies the runs between border vertices. Every border vertex is the end of a run, so it is kept. */
function simplifyRing(ring: Position[], isBorderVertex: (vertex: Position) => boolean): Position[] {
  const result = ring.slice(0, 1);
  let runStart = 0;
  for (const [index, vertex] of ring.entries()) {
    if (!isBorderVertex(vertex) && index < ring.length - 1) continue;
    const run = ring.slice(runStart, index + 1);
    const tolerance = isArctic(run) ? ARCTIC_TOLERANCE_DEGREES : COAST_TOLERANCE_DEGREES;
    for (const { x, y } of simplify(
      run.map(([x, y]) => ({ x, y })),
      tolerance,
      true,
    ).slice(1))
      result.push([x, y]);
    runStart = index;
  }
  // A small island in the south may carry a highway, as the Florida Keys do.
  return result.length >= MIN_RING_VERTICES || isArctic(ring) ? result : ring;
}

/** Keeps every vertex near another jurisdiction and simplifies the rest, which is nearly all of the size. */
export function simplifyCoasts(polygons: SourcePolygon[]): SourcePolygon[] {
  const cells = mapOutlineCells(polygons);
  return polygons.map(({ code, rings }) => {
    const isBorderVertex = ([lng, lat]: Position) =>
      NEIGHBOUR_OFFSETS.flatMap((east) => NEIGHBOUR_OFFSETS.map((north) => getCellKey(lng + east, lat + north)))
        .flatMap((key) => [...(cells.get(key) ?? [])])
        .some((nearbyCode) => nearbyCode !== code);
    return { code, rings: rings.map((ring) => simplifyRing(ring, isBorderVertex)) };
  });
}
