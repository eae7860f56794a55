import { z } from 'zod';
import { userSchema } from '../account/user';
import { errorDetailSchema } from '../api/errors';
import { idSchema, timestampSchema } from '../records/fields';
import { RECORD_SCHEMAS, type RecordType } from '../records/recordTypes';

export const MAX_SYNC_ROWS = 500;
export const MAX_SYNC_BYTES = 4 * 1024 * 1024;
export const MAX_CLOCK_AHEAD_MS = 5 * 60_000;

function createChangeSchema<Type extends RecordType, Data>(type: Type, dataSchema: z.ZodType<Data>) {
  return z.object({
    type: z.literal(type),
    id: idSchema,
    updatedAt: timestampSchema,
    writeId: idSchema,
    deleted: z.boolean(),
    data: dataSchema.nullable(),
  });
}

export const changeSchema = z
  .discriminatedUnion('type', [
    createChangeSchema('load', RECORD_SCHEMAS.load),
    createChangeSchema('shift', RECORD_SCHEMAS.shift),
    createChangeSchema('expense', RECORD_SCHEMAS.expense),
    createChangeSchema('document', RECORD_SCHEMAS.document),
    createChangeSchema('request', RECORD_SCHEMAS.request),
  ])
  .refine((change) => change.deleted === (change.data === null), 'data must be null exactly when deleted is true');

/** `changes` are validated one by one, so that an invalid row does not reject the batch. */
export const syncRequestSchema = z.object({
  cursor: z.string().max(100).nullable(),
  changes: z.array(z.unknown()).max(MAX_SYNC_ROWS, `at most ${MAX_SYNC_ROWS} rows are allowed`),
});

const changeResultSchema = z.object({
  id: z.string().nullable(),
  status: z.int(),
  error: errorDetailSchema.optional(),
  /** The stored write, when it wins over the submitted one. */
  current: changeSchema.optional(),
  /** With `clock_ahead`: the replacement stamp to resend the row with. */
  updatedAt: timestampSchema.optional(),
});

const syncPageSchema = z.object({
  /** One result for each submitted change, in the same order. */
  results: z.array(changeResultSchema),
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
  user: userSchema,
});

export const syncResponseSchema = z.union([
  z.object({ reset: z.literal(true), serverTime: timestampSchema }),
  syncPageSchema,
]);

export type Change = z.infer<typeof changeSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
