import { z } from 'zod';
import { FLEET_ROLES } from '../account/user';
import { idSchema, noteSchema, requiredNameSchema, timestampSchema } from '../records/fields';
import { loadSchema } from '../records/load';
import { REQUEST_STATUSES, requestSchema } from '../records/request';
import { inviteCodeSchema } from './inviteCode';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

export const createFleetSchema = z.object({ name: requiredNameSchema });
export const joinFleetSchema = z.object({ code: inviteCodeSchema });
export const transferFleetSchema = z.object({ userId: idSchema });
export const memberRoleSchema = z.object({ role: z.enum(FLEET_ROLES) });
export const optionalReasonSchema = z.object({ reason: noteSchema.trim().nullish() }).default({});
export const requiredReasonSchema = z.object({ reason: noteSchema.trim().min(1, 'required') });

export const submitRequestSchema = z.object({
  id: idSchema,
  expenseId: idSchema,
  /** The write of the expense that the driver submitted. */
  writeId: idSchema,
  /** When set, the request is refused unless the driver is still in this fleet. */
  fleetId: idSchema.optional(),
  receiptDocumentId: idSchema.nullable().default(null),
});

const timestampParameterSchema = z.coerce.number().pipe(timestampSchema);

export const pageQuerySchema = z.object({
  /** `<time>_<id>` of the previous page's last item. */
  cursor: z
    .string()
    .transform((text): unknown => text.split('_'))
    .pipe(z.tuple([timestampParameterSchema, idSchema]))
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export const sharedLoadQuerySchema = pageQuerySchema.extend({ driverId: idSchema.optional() });
export const requestQuerySchema = sharedLoadQuerySchema.extend({
  status: z.enum([...REQUEST_STATUSES, 'decided']).optional(),
  /** An inclusive lower bound on the time of the latest status change. */
  from: timestampParameterSchema.optional(),
  /** An exclusive upper bound on the same time. */
  to: timestampParameterSchema.optional(),
});

export const inviteSchema = z.object({ code: z.string(), expiresAt: timestampSchema });

export const fleetSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  createdAt: timestampSchema,
  memberCount: z.int(),
  // Managers only.
  invites: z.array(inviteSchema).optional(),
  pendingCount: z.int().optional(),
  pendingCents: z.int().optional(),
});

export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: z.enum(FLEET_ROLES),
});
export const sharedLoadSchema = loadSchema.extend({
  id: idSchema,
  driverId: idSchema.nullable(),
  driverName: z.string(),
});
export const fleetRequestSchema = requestSchema.extend({ id: idSchema });

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Fleet = z.infer<typeof fleetSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type Member = z.infer<typeof memberSchema>;
export type SharedLoad = z.infer<typeof sharedLoadSchema>;
export type RequestSubmission = z.infer<typeof submitRequestSchema>;
export type PageQuery = z.infer<typeof pageQuerySchema>;
export type SharedLoadQuery = z.infer<typeof sharedLoadQuerySchema>;
export type RequestQuery = z.infer<typeof requestQuerySchema>;
