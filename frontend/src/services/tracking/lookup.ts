import type { JurisdictionResolver } from '@hubmile/core/jurisdictions/resolver';
import { addMeasuredMiles, buildShiftMiles, createMeasuredRow } from '@hubmile/core/mileage/shiftMiles';
import { thinTrack } from '@hubmile/core/mileage/thinTrack';
import { difference, isEqual } from 'es-toolkit';
import type { Executor } from '../../db/database';
import { findRecord } from '../../db/recordTables';
import {
  deleteRecording,
  deleteTrackPoints,
  listRecordings,
  listTrackPoints,
  updateRecording,
  type Recording,
} from '../../db/repositories/trackRepository';
import type { TrackingTransaction } from './recordBatch';

/** Credits each queued segment to the jurisdiction of its end point. */
async function resolveQueue(db: Executor, recording: Recording, resolver: JurisdictionResolver): Promise<Recording> {
  const resolved = { ...recording, queuedMiles: 0 };
  for (const { id, lat, lng, miles } of await listTrackPoints(db, recording.shiftId, recording.lastResolvedPointId)) {
    const jurisdiction = resolver.resolvePoint({ lat, lng });
    if (resolved.lastJurisdiction && jurisdiction !== resolved.lastJurisdiction) resolved.lastCrossing = { lat, lng };
    resolved.resolvedMiles = addMeasuredMiles(resolved.resolvedMiles, jurisdiction, miles);
    resolved.lastJurisdiction = jurisdiction;
    resolved.lastResolvedPointId = id;
  }
  return resolved;
}

async function finishRecording(db: Executor, shiftId: string): Promise<void> {
  const points = await listTrackPoints(db, shiftId);
  await deleteTrackPoints(db, difference(points, thinTrack(points)));
  await deleteRecording(db, shiftId);
}

/** Copies each recording's miles to its shift. Without a resolver, queued miles are copied as Pending. */
export async function runLookup(
  { db, records, deviceId, nowMs }: TrackingTransaction,
  resolver: JurisdictionResolver | null,
): Promise<void> {
  for (const storedRecording of await listRecordings(db)) {
    const shift = await findRecord(db, 'shift', storedRecording.shiftId);
    // A recording under another device id came from a backup, and is older than what that device has synced.
    if (shift?.deviceId !== deviceId) {
      await finishRecording(db, storedRecording.shiftId);
      continue;
    }
    const recording = resolver ? await resolveQueue(db, storedRecording, resolver) : storedRecording;

    const recordedMiles = buildShiftMiles(addMeasuredMiles(recording.resolvedMiles, null, recording.queuedMiles));
    const savedMiles = buildShiftMiles(
      shift.miles.map((row) => createMeasuredRow(row.jurisdiction, row.measuredMiles ?? row.miles)),
    );
    // Another device may have ended and adjusted the shift. That stands unless this device measured something new.
    if (!isEqual(recordedMiles, savedMiles))
      await records.updateRecord(db, 'shift', shift.id, { ...recordedMiles, endedRemotely: false });

    if (shift.state === 'ended' && recording.queuedMiles === 0) await finishRecording(db, shift.id);
    else await updateRecording(db, shift.id, { ...recording, lastLookupAt: nowMs });
  }
}
