import type { BoundaryIndex, BoundingBox } from '@hubmile/core/jurisdictions/boundaryIndex';
import type { Jurisdiction } from '@hubmile/core/jurisdictions/codes';
import { findContainingJurisdiction } from '@hubmile/core/jurisdictions/resolver';
import { groupBy, meanBy, minBy, range } from 'es-toolkit';
import { createProjection, type Size } from './projection';

const SAMPLE_SPACING_PX = 24;
const MIN_SAMPLES_FOR_LABEL = 3;

interface MapLabel {
  jurisdiction: Jurisdiction;
  x: number;
  y: number;
}

/** Places each label in the middle of its jurisdiction's visible part or, if that is outside it, on the nearest sample. */
function placeLabels(samples: MapLabel[], samplePoint: (x: number, y: number) => MapLabel[]): MapLabel[] {
  return Object.values(groupBy(samples, (sample) => sample.jurisdiction))
    .filter((group) => group.length >= MIN_SAMPLES_FOR_LABEL)
    .flatMap((group) => {
      const [meanX, meanY] = [meanBy(group, ({ x }) => x), meanBy(group, ({ y }) => y)];
      const middle = samplePoint(meanX, meanY).filter(({ jurisdiction }) => jurisdiction === group[0]?.jurisdiction);
      return minBy([...middle, ...group], ({ x, y }) => Math.hypot(x - meanX, y - meanY)) ?? [];
    });
}

export function buildMapBackground(index: BoundaryIndex, bounds: BoundingBox, size: Size) {
  const { unprojectPoint, formatPath } = createProjection(bounds, size);
  const southWest = unprojectPoint(0, size.height);
  const northEast = unprojectPoint(size.width, 0);
  const polygons = index.findPolygons([southWest.lng, southWest.lat, northEast.lng, northEast.lat]);
  const shapes = Object.entries(groupBy(polygons, (polygon) => polygon.jurisdiction)).map(([jurisdiction, parts]) => ({
    jurisdiction,
    path: parts
      .flatMap((part) => part.rings)
      .map((ring) => `${formatPath(ring.map(([lng, lat]) => ({ lat, lng })))}Z`)
      .join(''),
  }));

  const listOffsets = (length: number) =>
    range(SAMPLE_SPACING_PX / 2, length - SAMPLE_SPACING_PX / 2, SAMPLE_SPACING_PX);
  function samplePoint(x: number, y: number): MapLabel[] {
    const { lat, lng } = unprojectPoint(x, y);
    const jurisdiction = findContainingJurisdiction(index, [lng, lat]);
    return jurisdiction ? [{ jurisdiction, x, y }] : [];
  }
  const samples = listOffsets(size.width).flatMap((x) => listOffsets(size.height).flatMap((y) => samplePoint(x, y)));
  // The most accurate outlines are drawn last, on top.
  return { shapes: shapes.reverse(), labels: placeLabels(samples, samplePoint) };
}
