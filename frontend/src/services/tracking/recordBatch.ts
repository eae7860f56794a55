import type { Fix } from '@hubmile/core/mileage/fixFilters';
import { isLookupDue } from '@hubmile/core/mileage/lookupPace';
import { advanceOdometer } from '@hubmile/core/mileage/odometer';
import { sumBy } from 'es-toolkit';
import type { Executor } from '../../db/database';
import type { RecordWriter } from '../../db/recordWriter';
import { findOpenShiftOfDevice } from '../../db/repositories/shiftRepository';
import {
  findRecording,
  insertTrackPoints,
  updateRecording,
  type Recording,
} from '../../db/repositories/trackRepository';

/** One transaction on the database of the account that is tracking. */
export interface TrackingTransaction {
  db: Executor;
  records: RecordWriter;
  deviceId: string;
  nowMs: number;
}

export async function findActiveRecording(db: Executor, deviceId: string): Promise<Recording | null> {
  const shift = await findOpenShiftOfDevice(db, deviceId);
  return shift?.state === 'active' ? findRecording(db, shift.id) : null;
}

/**
 * Counts the miles of a batch and queues its points for a lookup. Returns `null` when no fix was usable.
 * The shift's own row changes only at a lookup, so a fix neither starts a sync nor redraws another screen.
 */
export async function recordBatch(
  { db, records, deviceId, nowMs }: TrackingTransaction,
  fixes: Fix[],
): Promise<{ latestFix: Fix; needsLookup: boolean } | null> {
  const recording = await findActiveRecording(db, deviceId);
  if (!recording) return null;
  const { shiftId } = recording;

  const { state, points, dropReasons, hasGap } = advanceOdometer(recording.odometer, fixes, nowMs);
  const latestFix = state.lastPlausibleFix === recording.odometer.lastPlausibleFix ? null : state.lastPlausibleFix;
  await insertTrackPoints(db, shiftId, points);
  await updateRecording(db, shiftId, {
    odometer: state,
    dropReason: latestFix ? null : (dropReasons.at(-1) ?? null),
    queuedMiles: recording.queuedMiles + sumBy(points, (point) => point.miles),
  });
  if (hasGap) await records.updateRecord(db, 'shift', shiftId, { hasGap });
  return latestFix && { latestFix, needsLookup: isLookupDue(recording, latestFix, nowMs) };
}
