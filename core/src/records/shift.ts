import { z } from 'zod';
import { JURISDICTION_CODES } from '../jurisdictions/codes';
import {
  calendarDateSchema,
  idSchema,
  jurisdictionSchema,
  nameSchema,
  requiredNameSchema,
  timestampSchema,
} from './fields';
import { MAX_ODOMETER_MILES_PER_SHIFT, MAX_ODOMETER_READING } from './limits';

export const odometerSchema = z.number().min(0, 'number_negative').max(MAX_ODOMETER_READING, 'odometer_too_large');
const milesSchema = z.number().min(0, 'number_negative').max(MAX_ODOMETER_READING);

const jurisdictionMilesSchema = z.object({
  /** `null` means Pending. */
  jurisdiction: jurisdictionSchema.nullable(),
  miles: milesSchema,
  adjusted: z.boolean(),
  /** The value before the first adjustment; `null` while `adjusted` is false. */
  measuredMiles: milesSchema.nullable().default(null),
  /** The part of an adjustment that was moved here from Pending. */
  assignedMiles: milesSchema.default(0),
});

/** Rounded to 0.001 mi, so that floating-point error cannot push an exact 1,500 over the limit. */
export function getOdometerMiles(startOdo: number, endOdo: number): number {
  return Math.round((endOdo - startOdo) * 1000) / 1000;
}

/** A zod refinement for any object with both readings. Reports on `endOdo`. */
export function validateOdometerRange(
  { startOdo, endOdo }: { startOdo: number | null; endOdo: number | null },
  context: z.RefinementCtx,
): void {
  if (startOdo === null || endOdo === null) return;
  if (endOdo < startOdo) {
    context.addIssue({ code: 'custom', path: ['endOdo'], message: 'odometer_backwards' });
  } else if (getOdometerMiles(startOdo, endOdo) > MAX_ODOMETER_MILES_PER_SHIFT) {
    context.addIssue({ code: 'custom', path: ['endOdo'], message: 'odometer_range_too_large' });
  }
}

export const shiftSchema = z
  .object({
    state: z.enum(['active', 'paused', 'ended']),
    source: z.enum(['gps', 'manual']),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable().default(null),
    /** The local calendar date at the start. It fixes the quarter on every device. */
    startDate: calendarDateSchema,
    /** The device that records the shift. */
    deviceId: requiredNameSchema,
    totalMiles: milesSchema,
    miles: z.array(jurisdictionMilesSchema).max(JURISDICTION_CODES.length + 1),
    loadId: idSchema.nullable().default(null),
    unitNumber: nameSchema.nullable().default(null),
    startOdo: odometerSchema.nullable().default(null),
    endOdo: odometerSchema.nullable().default(null),
    /** Part of the shift had no GPS fixes, so its miles are an estimate. */
    hasGap: z.boolean().default(false),
    /** Another device ended the shift, and the recording device has not reported its final miles. */
    endedRemotely: z.boolean().default(false),
    /** The driver dismissed this record's pre-filing checks. */
    reviewed: z.boolean().default(false),
  })
  .superRefine(validateOdometerRange);

export type JurisdictionMiles = z.infer<typeof jurisdictionMilesSchema>;
export type ShiftData = z.infer<typeof shiftSchema>;
export type Shift = ShiftData & { id: string };
