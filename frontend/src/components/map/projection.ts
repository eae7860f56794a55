import type { BoundingBox } from '@hubmile/core/jurisdictions/boundaryIndex';
import { RADIANS_PER_DEGREE, type Coordinates } from '@hubmile/core/mileage/distance';

const NORTH_AMERICA_BOUNDS: BoundingBox = [-126, 24, -66, 52];
const MARGIN_RATIO = 0.12;
/** Bounds move in steps of this size, so that most fixes leave the map's background as it is. */
const BOUNDS_STEP_DEGREES = 0.1;

export interface Size {
  width: number;
  height: number;
}

function padRange(values: number[], minMarginDegrees: number): [low: number, high: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(minMarginDegrees, (high - low) * MARGIN_RATIO);
  return [
    Math.floor((low - margin) / BOUNDS_STEP_DEGREES) * BOUNDS_STEP_DEGREES,
    Math.ceil((high + margin) / BOUNDS_STEP_DEGREES) * BOUNDS_STEP_DEGREES,
  ];
}

export function getBoundsAround(points: Coordinates[], minMarginDegrees: number): BoundingBox {
  if (points.length === 0) return NORTH_AMERICA_BOUNDS;
  const [west, east] = padRange(
    points.map((point) => point.lng),
    minMarginDegrees,
  );
  const [south, north] = padRange(
    points.map((point) => point.lat),
    minMarginDegrees,
  );
  return [west, south, east, north];
}

/** An equirectangular projection that centres `bounds` in a view of `size`. */
export function createProjection([west, south, east, north]: BoundingBox, { width, height }: Size) {
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const longitudeRatio = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const yScale = Math.min(height / (north - south), width / ((east - west) * longitudeRatio));
  const xScale = yScale * longitudeRatio;

  const projectPoint = ({ lat, lng }: Coordinates) => ({
    x: width / 2 + (lng - center.lng) * xScale,
    y: height / 2 - (lat - center.lat) * yScale,
  });
  return {
    projectPoint,
    unprojectPoint: (x: number, y: number): Coordinates => ({
      lat: center.lat - (y - height / 2) / yScale,
      lng: center.lng + (x - width / 2) / xScale,
    }),
    formatPath(points: Coordinates[]): string {
      const vertices = points.map(projectPoint).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
      return `M${vertices.join('L')}`;
    },
  };
}
