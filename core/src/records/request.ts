import { z } from 'zod';
import { EXPENSE_CATEGORIES } from './expense';
import { calendarDateSchema, centsSchema, idSchema, nameSchema, noteSchema, timestampSchema } from './fields';

export const REQUEST_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
export const DECIDED_STATUSES: readonly RequestStatus[] = ['approved', 'rejected'];

export function isDecided(status: RequestStatus): boolean {
  return DECIDED_STATUSES.includes(status);
}

/** A reimbursement request, with a copy of the expense as submitted. Only the server writes it. */
export const requestSchema = z.object({
  expenseId: idSchema,
  fleetId: idSchema,
  /** `null` after the driver deletes the account. */
  driverId: idSchema.nullable(),
  driverName: nameSchema,
  date: calendarDateSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  vendor: nameSchema,
  note: noteSchema,
  amountCents: centsSchema,
  /** The receipt at submission, and the only file that may be uploaded. It is outstanding until `receiptRemoteId` is set. */
  receiptDocumentId: idSchema.nullable(),
  receiptRemoteId: idSchema.nullable(),
  status: z.enum(REQUEST_STATUSES),
  reason: noteSchema.nullable(),
  decidedBy: idSchema.nullable(),
  decidedByName: nameSchema.nullable(),
  decidedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export type RequestData = z.infer<typeof requestSchema>;
export type ReimbursementRequest = RequestData & { id: string };
export type RequestStatus = RequestData['status'];
