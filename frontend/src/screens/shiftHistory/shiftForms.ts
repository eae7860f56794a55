import { toCalendarDate, type CalendarDate } from '@hubmile/core/calendar/calendarDate';
import { getRemainingMiles, splitOdometerMiles } from '@hubmile/core/mileage/odometerSplit';
import { formatMilesText, milesTextSchema, requiredNumberSchema } from '@hubmile/core/numbers/typedNumbers';
import { calendarDateSchema, jurisdictionSchema, optionalNameTextSchema } from '@hubmile/core/records/fields';
import { getOdometerMiles, validateOdometerRange, type Shift, type ShiftData } from '@hubmile/core/records/shift';
import { parseISO } from 'date-fns/parseISO';
import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import type { Executor } from '../../db/database';
import { findRecord } from '../../db/recordTables';
import { listEndedShifts } from '../../db/repositories/shiftRepository';
import type { StackRoutes } from '../../navigation/routes';

const readingFields = z.object({
  unitNumber: optionalNameTextSchema,
  startOdo: milesTextSchema,
  endOdo: milesTextSchema,
});
const requiredReadingSchema = milesTextSchema.pipe(requiredNumberSchema);

export const readingsFormSchema = readingFields.superRefine(validateOdometerRange);

export const odometerFormSchema = readingFields
  .extend({
    startDate: calendarDateSchema,
    loadId: z.string().nullable(),
    startOdo: requiredReadingSchema,
    endOdo: requiredReadingSchema,
    split: z.array(z.object({ jurisdiction: jurisdictionSchema.nullable(), miles: milesTextSchema })),
  })
  .superRefine(validateOdometerRange)
  .superRefine(({ startOdo, endOdo, split }, context) => {
    const rejectMiles = (index: number, message: string) =>
      context.addIssue({ code: 'custom', path: ['split', index, 'miles'], message });
    const remainderIndexes = split.flatMap((entry, index) => (entry.jurisdiction && entry.miles === null ? index : []));
    for (const index of remainderIndexes.slice(0, -1)) rejectMiles(index, 'required');
    if (endOdo >= startOdo && getRemainingMiles(getOdometerMiles(startOdo, endOdo), split) < 0)
      rejectMiles(split.length - 1, 'split_over_odometer');
  });

export type OdometerFormValues = z.input<typeof odometerFormSchema>;
export type OdometerFormOutput = z.output<typeof odometerFormSchema>;

export function getReadingTexts({ unitNumber, startOdo, endOdo }: Pick<Shift, 'unitNumber' | 'startOdo' | 'endOdo'>) {
  return { unitNumber: unitNumber ?? '', startOdo: formatMilesText(startOdo), endOdo: formatMilesText(endOdo) };
}

export async function readOdometerFormValues(
  db: Executor,
  { shiftId, typedValues }: StackRoutes['OdometerEntry'],
  today: CalendarDate,
): Promise<OdometerFormValues | null> {
  const blankEntry = { jurisdiction: null, miles: '' };
  if (!shiftId) {
    const [lastShift] = await listEndedShifts(db, 1);
    const readings = getReadingTexts({
      unitNumber: lastShift?.unitNumber ?? null,
      startOdo: lastShift?.endOdo ?? null,
      endOdo: null,
    });
    return { ...readings, startDate: today, loadId: null, ...pickBy(typedValues ?? {}, Boolean), split: [blankEntry] };
  }
  const shift = await findRecord(db, 'shift', shiftId);
  if (!shift) return null;
  const split = shift.miles
    .filter((row) => row.jurisdiction !== null)
    .map(({ jurisdiction, miles }) => ({ jurisdiction, miles: formatMilesText(miles) }));
  return {
    ...getReadingTexts(shift),
    startDate: shift.startDate,
    loadId: shift.loadId,
    split: split.length > 0 ? split : [blankEntry],
  };
}

/** `previous` is the stored shift, when one is edited. */
export function buildManualShift(
  { split, ...fields }: OdometerFormOutput,
  previous: Shift | null,
  deviceId: string,
  nowMs: number,
): ShiftData {
  const splitMiles = splitOdometerMiles(getOdometerMiles(fields.startOdo, fields.endOdo), split);

  // The time only orders the shift within its day. Start and end are equal, so it never overlaps another shift.
  const entryTime =
    fields.startDate === toCalendarDate(nowMs) ? nowMs : parseISO(`${fields.startDate}T12:00`).getTime();
  const startedAt = previous?.startDate === fields.startDate ? previous.startedAt : entryTime;
  return {
    ...fields,
    ...splitMiles,

    state: 'ended',
    source: 'manual',
    startedAt,
    endedAt: startedAt,
    deviceId,
    hasGap: false,
    endedRemotely: false,
    reviewed: false,
  };
}
