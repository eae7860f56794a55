import type { Expense } from '@hubmile/core/records/expense';
import type { ReimbursementRequest, RequestStatus } from '@hubmile/core/records/request';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { orderBy, pick } from 'es-toolkit';
import type { Executor } from '../database';
import type { RecordWriter } from '../recordWriter';
import { failedUploads, localFiles, requestOutbox } from '../schema/local';
import { documents, expenses, recordStamps, requests } from '../schema/records';

type OutboxEntry = typeof requestOutbox.$inferSelect;
export type DriverRequestStatus = RequestStatus | 'waiting' | 'refused';

/** A request as its driver sees it, whether or not it has reached the server. */
export type DriverRequest = Pick<
  ReimbursementRequest,
  'id' | 'expenseId' | 'date' | 'category' | 'vendor' | 'note' | 'amountCents' | 'createdAt'
> &
  Partial<Omit<ReimbursementRequest, 'status'>> & { status: DriverRequestStatus; errorCode?: string | null };

export type ExpenseWithRequest = Expense & { latestRequest: DriverRequest | undefined };

interface RequestFilter {
  id?: string;
  expenseIds?: string[];
  limit?: number;
}

/** Unsent requests come first, then the newest. */
export async function listDriverRequests(
  db: Executor,
  { id, expenseIds, limit = -1 }: RequestFilter,
): Promise<DriverRequest[]> {
  const buildCondition = (table: typeof requests | typeof requestOutbox) =>
    and(id ? eq(table.id, id) : undefined, expenseIds && inArray(table.expenseId, expenseIds));

  const unsentRows = await db
    .select({ entry: requestOutbox, expense: expenses })
    .from(requestOutbox)
    .innerJoin(expenses, eq(expenses.id, requestOutbox.expenseId))
    .where(buildCondition(requestOutbox));
  const unsentRequests = unsentRows.map(({ entry, expense }): DriverRequest => ({
    ...pick(expense, ['date', 'category', 'vendor', 'note', 'amountCents']),
    ...entry,
    status: entry.errorCode ? 'refused' : 'waiting',
  }));
  const sentRequests = await db
    .select()
    .from(requests)
    .where(buildCondition(requests))
    .orderBy(desc(requests.createdAt))
    .limit(limit);
  return [...orderBy(unsentRequests, ['createdAt'], ['desc']), ...sentRequests];
}

export async function findLatestRequest(db: Executor, expenseId: string): Promise<DriverRequest | undefined> {
  const [latestRequest] = await listDriverRequests(db, { expenseIds: [expenseId] });
  return latestRequest;
}

export async function addLatestRequests(db: Executor, expenseRows: Expense[]): Promise<ExpenseWithRequest[]> {
  const newestFirst = await listDriverRequests(db, { expenseIds: expenseRows.map((expense) => expense.id) });
  const latestRequests = new Map(newestFirst.reverse().map((request) => [request.expenseId, request]));
  return expenseRows.map((expense) => ({ ...expense, latestRequest: latestRequests.get(expense.id) }));
}

export async function enqueueRequest(db: Executor, entry: Omit<OutboxEntry, 'errorCode'>): Promise<void> {
  await db.insert(requestOutbox).values(entry);
}

export async function deleteOutboxEntryOfExpense(db: Executor, expenseId: string): Promise<void> {
  await db.delete(requestOutbox).where(eq(requestOutbox.expenseId, expenseId));
}

/** Returns the ids that were in the outbox. */
export async function deleteOutboxEntries(db: Executor, ids: string[]): Promise<string[]> {
  const deleted = await db
    .delete(requestOutbox)
    .where(inArray(requestOutbox.id, ids))
    .returning({ id: requestOutbox.id });
  return deleted.map((entry) => entry.id);
}

export async function markOutboxEntryRefused(db: Executor, id: string, errorCode: string): Promise<void> {
  await db.update(requestOutbox).set({ errorCode }).where(eq(requestOutbox.id, id));
}

/** Entries whose expense the server already holds, each with the id of that write. */
export async function listSendableOutboxEntries(db: Executor): Promise<{ entry: OutboxEntry; writeId: string }[]> {
  const rows = await db
    .select({ entry: requestOutbox, writeId: recordStamps.writeId, dirty: recordStamps.dirty })
    .from(requestOutbox)
    .innerJoin(recordStamps, eq(recordStamps.id, requestOutbox.expenseId))
    .where(isNull(requestOutbox.errorCode));
  // Filtered here: in SQL, the planner would scan the index of clean stamps, which is nearly all of them.
  return rows.filter((row) => !row.dirty);
}

/** Receipts on this device that a sent request still lacks. */
export async function listOutstandingUploads(db: Executor) {
  const uploads = await db
    .select({
      requestId: requests.id,
      vendor: requests.vendor,
      fileName: localFiles.fileName,
      name: documents.name,
      mime: documents.mime,
      errorCode: failedUploads.errorCode,
    })
    .from(requests)
    .innerJoin(localFiles, eq(localFiles.documentId, requests.receiptDocumentId))
    .innerJoin(documents, eq(documents.id, localFiles.documentId))
    .leftJoin(failedUploads, eq(failedUploads.requestId, requests.id))
    .where(isNull(requests.receiptRemoteId));
  // That refusal means that the fleet was deleted, so nobody is waiting for the file.
  return uploads.filter((upload) => upload.errorCode !== 'request_not_pending');
}

export async function markUploadFailed(db: Executor, requestId: string, errorCode: string): Promise<void> {
  await db.insert(failedUploads).values({ requestId, errorCode });
}

/** Counts as an edit although no field changes, so the server withdraws the expense's pending request. */
export function reviseExpense(db: Executor, records: RecordWriter, expenseId: string): Promise<void> {
  return records.updateRecord(db, 'expense', expenseId, ({ revision }) => ({ revision: revision + 1 }));
}
