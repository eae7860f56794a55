import type { DateRange } from '@hubmile/core/calendar/calendarDate';
import type { Shift } from '@hubmile/core/records/shift';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import type { Executor } from '../database';
import { shifts } from '../schema/records';
import { isWithinRange, selectSum } from './sqlHelpers';

const NEWEST_FIRST = [desc(shifts.startDate), desc(shifts.startedAt)];

/** More than one exists only while two devices have each started one without syncing. */
export async function listOpenShifts(db: Executor): Promise<Shift[]> {
  return db
    .select()
    .from(shifts)
    .where(inArray(shifts.state, ['active', 'paused']));
}

export async function findOpenShiftOfDevice(db: Executor, deviceId: string): Promise<Shift | null> {
  return (await listOpenShifts(db)).find((shift) => shift.deviceId === deviceId) ?? null;
}

export async function listEndedShifts(db: Executor, limit: number): Promise<Shift[]> {
  // An equality on `state` would make SQLite prefer that index and sort every shift.
  const isEnded = and(ne(shifts.state, 'active'), ne(shifts.state, 'paused'));
  return db
    .select()
    .from(shifts)
    .where(isEnded)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export async function listShiftsInRange(db: Executor, range: DateRange): Promise<Shift[]> {
  return db
    .select()
    .from(shifts)
    .where(isWithinRange(shifts.startDate, range))
    .orderBy(shifts.startDate, shifts.startedAt);
}

export async function listShiftsOfLoad(db: Executor, loadId: string): Promise<Shift[]> {
  return db
    .select()
    .from(shifts)
    .where(eq(shifts.loadId, loadId))
    .orderBy(...NEWEST_FIRST);
}

export async function sumMilesInRange(db: Executor, range: DateRange): Promise<number> {
  const row = await db
    .select({ miles: selectSum(shifts.totalMiles) })
    .from(shifts)
    .where(isWithinRange(shifts.startDate, range))
    .get();
  return row?.miles ?? 0;
}

export async function findLastUnitNumber(db: Executor): Promise<string | null> {
  const row = await db
    .select({ unitNumber: shifts.unitNumber })
    .from(shifts)
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
  return row?.unitNumber ?? null;
}
