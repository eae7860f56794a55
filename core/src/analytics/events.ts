import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../records/fields';

export const MAX_EVENTS_PER_REQUEST = 100;
export const EVENT_RETENTION_DAYS = 90;

/** An event is an identifier and a time. It has no field that could hold an amount, a position or typed text. */
const eventSchema = z.object({ name: z.string().regex(/^[A-Za-z][\w.]{0,63}$/), at: timestampSchema });

export const eventBatchSchema = z.object({
  instanceId: idSchema,
  device: z.object({
    osName: nameSchema,
    osVersion: nameSchema,
    model: nameSchema,
    appVersion: nameSchema,
    timeZone: nameSchema,
  }),
  events: z.array(eventSchema).max(MAX_EVENTS_PER_REQUEST, `at most ${MAX_EVENTS_PER_REQUEST} events are allowed`),
});

export type EventBatch = z.infer<typeof eventBatchSchema>;
