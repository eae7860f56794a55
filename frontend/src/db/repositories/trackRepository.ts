import type { Coordinates } from '@hubmile/core/mileage/distance';
import type { CountedPoint, OdometerState } from '@hubmile/core/mileage/odometer';
import { and, desc, eq, getTableColumns, gt, inArray, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../batches';
import type { Executor } from '../database';
import { recordings, trackPoints } from '../schema/local';
import { countRows } from './sqlHelpers';

export type Recording = typeof recordings.$inferSelect;
type TrackPoint = typeof trackPoints.$inferSelect;

export async function createRecording(db: Executor, shiftId: string, odometer: OdometerState): Promise<void> {
  await db.insert(recordings).values({ shiftId, odometer, resolvedMiles: [], lastResolvedPointId: 0, queuedMiles: 0 });
}

export async function listRecordings(db: Executor): Promise<Recording[]> {
  return db.select().from(recordings);
}

export async function findRecording(db: Executor, shiftId: string): Promise<Recording | null> {
  return (await db.select().from(recordings).where(eq(recordings.shiftId, shiftId)).get()) ?? null;
}

export async function updateRecording(db: Executor, shiftId: string, update: Partial<Recording>): Promise<void> {
  await db.update(recordings).set(update).where(eq(recordings.shiftId, shiftId));
}

export async function deleteRecording(db: Executor, shiftId: string): Promise<void> {
  await db.delete(recordings).where(eq(recordings.shiftId, shiftId));
}

export async function insertTrackPoints(db: Executor, shiftId: string, points: CountedPoint[]): Promise<void> {
  for (const batch of splitIntoBatches(points))
    await db.insert(trackPoints).values(batch.map((point) => ({ ...point, shiftId })));
}

export async function listTrackPoints(db: Executor, shiftId: string, afterPointId = 0): Promise<TrackPoint[]> {
  return db
    .select()
    .from(trackPoints)
    .where(and(eq(trackPoints.shiftId, shiftId), gt(trackPoints.id, afterPointId)))
    .orderBy(trackPoints.id);
}

/** About `maxPoints` evenly spaced points, plus the start of each leg, split into legs. */
export async function sampleRouteLegs(db: Executor, shiftId: string, maxPoints: number): Promise<Coordinates[][]> {
  const isOfShift = eq(trackPoints.shiftId, shiftId);
  const stride = Math.ceil((await countRows(db, trackPoints, isOfShift)) / maxPoints);
  const numbered = db
    .select({
      ...getTableColumns(trackPoints),
      indexFromEnd: sql<number>`row_number() over (order by ${trackPoints.id} desc) - 1`.as('index_from_end'),
    })
    .from(trackPoints)
    .where(isOfShift)
    .as('numbered');
  const points = await db
    .select({ lat: numbered.lat, lng: numbered.lng, miles: numbered.miles })
    .from(numbered)
    .where(sql`${numbered.indexFromEnd} % ${stride} = 0 or ${numbered.miles} = 0`)
    .orderBy(numbered.id);

  const legs: Coordinates[][] = [];
  for (const { lat, lng, miles } of points) {
    if (miles === 0) legs.push([]);
    legs.at(-1)?.push({ lat, lng });
  }
  // An earlier leg of one point is an outlier or a stop, and would only widen the map.
  return legs.filter((leg) => leg.length > 1 || leg === legs.at(-1));
}

export async function findLastTrackPoint(db: Executor, shiftId: string): Promise<TrackPoint | undefined> {
  return db
    .select()
    .from(trackPoints)
    .where(eq(trackPoints.shiftId, shiftId))
    .orderBy(desc(trackPoints.id))
    .limit(1)
    .get();
}

export async function deleteTrackPoints(db: Executor, points: TrackPoint[]): Promise<void> {
  for (const ids of splitIntoBatches(points.map((point) => point.id)))
    await db.delete(trackPoints).where(inArray(trackPoints.id, ids));
}
