import { toCalendarDate } from '@hubmile/core/calendar/calendarDate';
import { createOdometerState } from '@hubmile/core/mileage/odometer';
import { shiftSchema, type Shift } from '@hubmile/core/records/shift';
import { lastTrackingValue } from '../../db/accountValues';
import type { Executor } from '../../db/database';
import { findRecord } from '../../db/recordTables';
import type { RecordWriter } from '../../db/recordWriter';
import { findOpenShiftOfDevice, listOpenShifts } from '../../db/repositories/shiftRepository';
import { createRecording, insertTrackPoints, updateRecording } from '../../db/repositories/trackRepository';
import { AppError } from '../../utils/appError';
import { findActiveRecording, type TrackingTransaction } from './recordBatch';

export type ShiftStart = Pick<Shift, 'loadId' | 'unitNumber' | 'startOdo'>;

export async function insertShift(
  { db, records, deviceId, nowMs }: TrackingTransaction,
  id: string,
  start: ShiftStart,
  odometer = createOdometerState(nowMs),
): Promise<Shift> {
  const data = shiftSchema.parse({
    ...start,
    state: 'active',
    source: 'gps',
    startedAt: nowMs,
    startDate: toCalendarDate(nowMs),
    deviceId,
    totalMiles: 0,
    miles: [],
  });
  const shift = { ...data, id };
  await records.saveRecords(db, 'shift', [shift]);
  await createRecording(db, id, odometer);
  if (odometer.anchor) await insertTrackPoints(db, id, [{ ...odometer.anchor, miles: 0 }]);
  await lastTrackingValue.write(db, { shiftId: id, stoppedAt: null });

  const load = await findRecord(db, 'load', start.loadId);
  if (load?.status === 'planned') await records.updateRecord(db, 'load', load.id, { status: 'in_transit' });
  return shift;
}

export async function assertNoOpenShift({ db }: TrackingTransaction): Promise<void> {
  if ((await listOpenShifts(db)).length > 0) throw new AppError('shift_open');
}

/** Changes the state of this device's open shift. Returns `null` when there is none, or it has that state already. */
export async function setShiftState(
  { db, records, deviceId, nowMs }: TrackingTransaction,
  state: Shift['state'],
  fields: Partial<Shift> = {},
): Promise<Shift | null> {
  const shift = await findOpenShiftOfDevice(db, deviceId);
  if (!shift || shift.state === state) return null;

  const update = { ...fields, state, endedAt: state === 'ended' ? Math.max(nowMs, shift.startedAt) : null };
  await records.updateRecord(db, 'shift', shift.id, update);
  // A new odometer has no anchor, so the distance moved during the pause is not counted.
  if (state === 'active')
    await updateRecording(db, shift.id, { odometer: createOdometerState(nowMs), dropReason: null });
  await lastTrackingValue.write(db, { shiftId: shift.id, stoppedAt: state === 'active' ? null : nowMs });
  return { ...shift, ...update };
}

/** Ends the open shift and starts the next one from the same anchor, so no distance falls between them. */
export async function replaceShift(
  transaction: TrackingTransaction,
  nextShiftId: string,
  loadId: string | null,
  endingFields: Partial<Shift>,
): Promise<Shift | null> {
  const recording = await findActiveRecording(transaction.db, transaction.deviceId);
  const endedShift = await setShiftState(transaction, 'ended', endingFields);
  return (
    endedShift &&
    insertShift(
      transaction,
      nextShiftId,
      { loadId, unitNumber: endedShift.unitNumber, startOdo: null },
      recording?.odometer,
    )
  );
}

/** Ends another device's shift. If that device returns with later miles, its write wins over this one. */
export function endRemoteShift(db: Executor, records: RecordWriter, shiftId: string, nowMs: number): Promise<void> {
  return records.updateRecord(db, 'shift', shiftId, {
    state: 'ended',
    endedAt: nowMs,
    hasGap: true,
    endedRemotely: true,
  });
}
