import { profileUpdateSchema, userSchema } from '@hubmile/core/account/user';
import type { Quarter } from '@hubmile/core/calendar/quarter';
import { columnMappingSchema } from '@hubmile/core/fuelCards/layouts';
import { quarterRatesSchema } from '@hubmile/core/ifta/rates';
import { z } from 'zod';
import { defineStoredValue } from './storedValue';

/** The user as the server last sent it. */
export const serverUserValue = defineStoredValue('serverUser', userSchema.nullable(), null);
export const unsentProfileValue = defineStoredValue('unsentProfile', profileUpdateSchema, {});

export const syncStateValue = defineStoredValue(
  'syncState',
  z.object({
    cursor: z.string().nullable(),
    /** The server's time minus this device's. */
    clockOffsetMs: z.number(),
    /** `null` until every record has been downloaded once. */
    lastSyncedAt: z.number().nullable(),
  }),
  { cursor: null, clockOffsetMs: 0, lastSyncedAt: null },
);

/** The shift that this device tracked last. `stoppedAt` is `null` while it is active. */
export const lastTrackingValue = defineStoredValue(
  'lastTracking',
  z.object({ shiftId: z.string(), stoppedAt: z.number().nullable() }).nullable(),
  null,
);

const editorDraftSchema = z.object({
  type: z.enum(['load', 'expense']),
  /** `null` for a new record. */
  recordId: z.string().nullable(),
  values: z.looseObject({ attachments: z.array(z.looseObject({ fileName: z.string().nullable() })) }),
});
export type EditorDraft = z.infer<typeof editorDraftSchema>;

/** The open editor's unsaved input. It outlives the process, which the system may kill behind the camera. */
export const editorDraftValue = defineStoredValue('editorDraft', editorDraftSchema.nullable(), null);

export function getRatesValue(quarter: Quarter) {
  return defineStoredValue(`rates:${quarter}`, quarterRatesSchema.nullable(), null);
}

export function getColumnMappingValue(headerSignature: string) {
  return defineStoredValue(`columnMapping:${headerSignature}`, columnMappingSchema.nullable(), null);
}
