import type { Change } from '@hubmile/core/sync/protocol';
import { isEqual } from 'es-toolkit';
import { Any, type EntityManager, type FindOptionsWhere } from 'typeorm';
import type { ServerContext } from '../../context';
import { ReceiptEntity } from '../../entities/receipt';
import { RequestEntity, type RequestRow } from '../../entities/request';
import { lockUsers } from '../userLocks';
import { assertPending, getRequest, updateRequests } from './requestStore';

/** Withdraws the matching pending requests, deletes their receipts and returns their count. Requires `lockUsers`. */
export async function withdrawPendingRequests(
  manager: EntityManager,
  where: FindOptionsWhere<RequestRow>,
  nowMs: number,
  reason: string | null = null,
): Promise<number> {
  const requests = await manager.findBy(RequestEntity, { ...where, status: 'pending' });
  if (requests.length === 0) return 0;
  await manager.delete(ReceiptEntity, { requestId: Any(requests.map((request) => request.id)) });
  await updateRequests(
    manager,
    requests,
    { status: 'withdrawn', statusChangedAt: nowMs, reason, receiptDocumentId: null, receiptRemoteId: null },
    nowMs,
  );
  return requests.length;
}

export function withdrawRequest(
  { dataSource, clock }: ServerContext,
  driverId: string,
  id: string,
  reason: string | null,
): Promise<RequestRow> {
  return dataSource.transaction(async (manager) => {
    await lockUsers(manager, driverId);
    assertPending(await getRequest(manager, { id, driverId }));
    await withdrawPendingRequests(manager, { id }, clock.now(), reason);
    return getRequest(manager, { id });
  });
}

/** Marking an expense as reviewed for IFTA is not an edit. */
function isExpenseEdit(change: Change, previous: Change | undefined): boolean {
  if (change.type !== 'expense' || !previous) return false;
  return !isEqual({ ...change.data, reviewed: false }, { ...previous.data, reviewed: false });
}

export async function withdrawRequestsOfEditedExpenses(
  manager: EntityManager,
  driverId: string,
  acceptedChanges: Change[],
  previousRecords: Map<string, Change>,
  nowMs: number,
): Promise<number> {
  const expenseIds = acceptedChanges
    .filter((change) => isExpenseEdit(change, previousRecords.get(change.id)))
    .map((change) => change.id);
  return expenseIds.length === 0
    ? 0
    : withdrawPendingRequests(manager, { driverId, expenseId: Any(expenseIds) }, nowMs);
}
