import { millisecondsInMinute } from 'date-fns/constants';
import type { CountedPoint } from './odometer';

const MAX_SPACING_MILES = 1;
const MAX_SPACING_MS = 10 * millisecondsInMinute;

/** Keeps the ends of each leg, and between them a point at least every mile and every 10 minutes. */
export function thinTrack<Point extends Pick<CountedPoint, 'at' | 'miles'>>(points: Point[]): Point[] {
  const keptPoints: Point[] = [];
  let milesSinceKept = 0;
  for (const [index, point] of points.entries()) {
    milesSinceKept += point.miles;
    const lastKept = keptPoints.at(-1);
    const nextPoint = points[index + 1];
    const isLegEnd = !lastKept || !nextPoint || point.miles === 0 || nextPoint.miles === 0;
    if (
      isLegEnd ||
      milesSinceKept + nextPoint.miles > MAX_SPACING_MILES ||
      nextPoint.at - lastKept.at > MAX_SPACING_MS
    ) {
      keptPoints.push(point);
      milesSinceKept = 0;
    }
  }
  return keptPoints;
}
