import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getJurisdictionMiles } from '@hubmile/core/mileage/shiftMiles';
import { z } from 'zod';
import { listEndedShifts } from '../../frontend/src/db/repositories/shiftRepository';
import { createServices } from '../../frontend/src/services/createServices';
import { createNodeDevice } from '../node/createNodeDevice';

const fixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable().default(null),
  speedMps: z.number().nullable().default(null),
  at: z.number(),
});

export const recordedShiftSchema = z.object({
  startedAt: z.number(),
  steps: z.array(
    z.union([
      z.object({ at: z.number(), fixes: z.array(fixSchema) }),
      z.object({ at: z.number(), do: z.enum(['pause', 'resume', 'relaunch']) }),
    ]),
  ),
});

interface ReplayResult {
  totalMiles: number;
  miles: Record<string, number>;
  pendingMiles: number;
}

/** Runs one shift through the app's own tracking service, online, and ends it after the last step. */
export async function replayShift({ startedAt, steps }: z.infer<typeof recordedShiftSchema>): Promise<ReplayResult> {
  let nowMs = startedAt;
  const userId = randomUUID();
  // Tracking writes no files, so the directory is never created.
  const device = createNodeDevice(join(tmpdir(), userId), { trackingClock: { now: () => Math.round(nowMs) } });
  let services = createServices(device);
  await services.settings.updateSettings({ signedInUserId: userId });
  await services.tracking.startShift({ loadId: null, unitNumber: null, startOdo: null });

  for (const step of steps) {
    nowMs = step.at;
    if ('fixes' in step) await services.tracking.recordFixes(step.fixes);
    else if (step.do === 'pause') await services.tracking.pauseShift();
    else if (step.do === 'resume') await services.tracking.resumeShift();
    else {
      services = createServices(device);
      await services.tracking.reconcile();
    }
  }
  await services.tracking.endShift();

  const [shift] = await services.storages.getStorage(userId).database.read((db) => listEndedShifts(db, 1));
  if (!shift) throw new Error('The replay left no ended shift');
  return {
    totalMiles: shift.totalMiles,
    miles: Object.fromEntries(
      shift.miles.flatMap(({ jurisdiction, miles }) => (jurisdiction ? [[jurisdiction, miles]] : [])),
    ),
    pendingMiles: getJurisdictionMiles(shift.miles, null),
  };
}
