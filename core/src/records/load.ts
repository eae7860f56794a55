import { z } from 'zod';
import {
  centsSchema,
  idSchema,
  localDateTimeSchema,
  nameSchema,
  noteSchema,
  requiredNameSchema,
  timestampSchema,
} from './fields';
import { MAX_STOPS_PER_LOAD } from './limits';

export const LOAD_STATUSES = ['planned', 'in_transit', 'delivered', 'cancelled'] as const;
export const STOP_KINDS = ['pickup', 'delivery'] as const;

export const stopSchema = z.object({
  id: idSchema,
  kind: z.enum(STOP_KINDS),
  address: requiredNameSchema,
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  /** Has no time zone, so an appointment does not move when the truck changes zone. */
  scheduledAt: localDateTimeSchema,
  done: z.boolean(),
});

/** The array index is the order of the stops. */
const stopsSchema = z
  .array(stopSchema)
  .max(MAX_STOPS_PER_LOAD, 'too_many_stops')
  .refine((stops) => stops.some((stop) => stop.kind === 'pickup'), 'pickup_required')
  .refine((stops) => stops.some((stop) => stop.kind === 'delivery'), 'delivery_required');

export const loadSchema = z.object({
  broker: nameSchema,
  loadNumber: nameSchema,
  rateCents: centsSchema,
  status: z.enum(LOAD_STATUSES),
  notes: noteSchema,
  stops: stopsSchema,
  sharedWithFleet: z.boolean().default(false),
  /** The fleet that the load was shared with. A later fleet of the same driver never receives it. */
  fleetId: idSchema.nullable().default(null),
  createdAt: timestampSchema,
});

export type Stop = z.infer<typeof stopSchema>;
export type LoadData = z.infer<typeof loadSchema>;
export type Load = LoadData & { id: string };
export type LoadStatus = Load['status'];
