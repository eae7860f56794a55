import type { Expense } from '@hubmile/core/records/expense';
import type { ReimbursementRequest, RequestStatus } from '@hubmile/core/records/request';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { orderBy, pick } from 'es-toolkit';
import type { Executor } from '../database';
import { requestOutbox } from '../schema/local';
import { expenses, recordStamps, requests } from '../schema/records';

type OutboxEntry = typeof requestOutbox.$inferSelect;
export type DriverRequestStatus = RequestStatus | 'waiting' | 'refused';

/** A request as its driver sees it, whether or not it has reached the server. */
export type DriverRequest = Pick<
  ReimbursementRequest,
  'id' | 'expenseId' | 'date' | 'category' | 'vendor' | 'note' | 'amountCents' | 'createdAt'
> &
  Partial<Omit<ReimbursementRequest, 'status'>> & { status: DriverRequestStatus; errorCode?: string | null };

export type ExpenseWithRequest = Expense & { requestStatus: DriverRequestStatus | null };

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

export async function addRequestStatuses(db: Executor, expenseRows: Expense[]): Promise<ExpenseWithRequest[]> {
  const newestFirst = await listDriverRequests(db, { expenseIds: expenseRows.map((expense) => expense.id) });
  const latestStatuses = new Map(newestFirst.reverse().map((request) => [request.expenseId, request.status]));
  return expenseRows.map((expense) => ({ ...expense, requestStatus: latestStatuses.get(expense.id) ?? null }));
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

export async function listRequestsAwaitingReceipt(db: Executor): Promise<ReimbursementRequest[]> {
  return db
    .select()
    .from(requests)
    .where(and(eq(requests.hasReceipt, true), isNull(requests.receiptRemoteId)));
}
