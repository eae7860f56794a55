// Builds the bundled boundary file. Each GeoJSON file in the arguments replaces the jurisdictions that it contains.
import { writeFileSync } from 'node:fs';
import {
  BOUNDARY_PRECISION,
  type BoundingBox,
  type EncodedPolygon,
  type Position,
} from '@hubmile/core/jurisdictions/boundaryIndex';
import { JURISDICTION_CODES } from '@hubmile/core/jurisdictions/codes';
import polyline from '@mapbox/polyline';
import { isEqual } from 'es-toolkit';
import { MIN_RING_VERTICES, simplifyCoasts } from './simplifyCoasts';
import { readDefaultPolygons, readGeoJsonPolygons, type SourcePolygon } from './sources';

const OUTPUT_URL = new URL('../../core/src/jurisdictions/boundaries.json', import.meta.url);
const MAX_OUTPUT_BYTES = 1_000_000;

/** An open ring has no inside: ray casting would place distant points in it. */
function closeRing(ring: Position[]): Position[] {
  return isEqual(ring[0], ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
}

function getBoundingBox(vertices: Position[]): BoundingBox {
  const longitudes = vertices.map(([lng]) => lng);
  const latitudes = vertices.map(([, lat]) => lat);
  const getLowerBound = (values: number[]) => Math.floor(Math.min(...values) * 100) / 100;
  const getUpperBound = (values: number[]) => Math.ceil(Math.max(...values) * 100) / 100;
  return [getLowerBound(longitudes), getLowerBound(latitudes), getUpperBound(longitudes), getUpperBound(latitudes)];
}

function encodePolygon({ code, rings }: SourcePolygon): EncodedPolygon {
  const box = getBoundingBox(rings.flat());
  const [west, south, east, north] = box;
  const isValid = west >= -180 && east <= 180 && east - west < 180 && south > 0 && north <= 90;
  if (!isValid) throw new Error(`A polygon of ${code} has the invalid bounding box ${box.join(', ')}`);
  return { code, box, rings: rings.map((ring) => polyline.encode(ring, BOUNDARY_PRECISION)) };
}

const replacements = process.argv.slice(2).flatMap(readGeoJsonPolygons);
const replacedCodes = new Set(replacements.map(({ code }) => code));
const sourcePolygons = [...replacements, ...readDefaultPolygons().filter(({ code }) => !replacedCodes.has(code))];

const encodedPolygons = simplifyCoasts(sourcePolygons.map(({ code, rings }) => ({ code, rings: rings.map(closeRing) })))
  .map(({ code, rings }) => ({ code, rings: rings.filter((ring) => ring.length >= MIN_RING_VERTICES) }))
  .filter(({ rings }) => rings.length > 0)
  .map(encodePolygon);

const missingCodes = JURISDICTION_CODES.filter((code) => !encodedPolygons.some((polygon) => polygon.code === code));
if (missingCodes.length > 0) throw new Error(`No polygon for ${missingCodes.join(', ')}`);

const output = `[\n${encodedPolygons.map((polygon) => JSON.stringify(polygon)).join(',\n')}\n]\n`;
if (output.length > MAX_OUTPUT_BYTES)
  throw new Error(`The output has ${output.length} bytes; the limit is ${MAX_OUTPUT_BYTES}`);
writeFileSync(OUTPUT_URL, output);
console.log(`Wrote ${encodedPolygons.length} polygons in ${output.length} bytes.`);
