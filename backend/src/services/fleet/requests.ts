import type { User } from '@hubmile/core/account/user';
import type { Page, RequestQuery, RequestSubmission } from '@hubmile/core/fleet/schemas';
import { DECIDED_STATUSES } from '@hubmile/core/records/request';
import { pick } from 'es-toolkit';
import { And, In, LessThan, MoreThanOrEqual, type FindOptionsWhere } from 'typeorm';
import type { ServerContext } from '../../context';
import { RequestEntity, type RequestRow } from '../../entities/request';
import { HttpError } from '../../httpError';
import { findRecords } from '../sync/recordStore';
import { lockUsers } from '../userLocks';
import { createNotInFleetError, requireFleetRole } from './access';
import { findPage } from './pagination';
import { assertPending, getRequest, publishRequests, updateRequests } from './requestStore';

/** Idempotent: repeating `submission.id` returns the stored request, whatever its status. */
export function submitRequest(
  { dataSource, clock }: ServerContext,
  driverId: string,
  submission: RequestSubmission,
): Promise<RequestRow> {
  const { id, expenseId, writeId, receiptDocumentId } = submission;
  const nowMs = clock.now();
  return dataSource.transaction(async (manager) => {
    const driver = await lockUsers(manager, driverId);
    const existingRequest = await manager.findOneBy(RequestEntity, { id, driverId });
    if (existingRequest) return existingRequest;

    const fleetId = requireFleetRole(driver, 'member');
    if (submission.fleetId && submission.fleetId !== fleetId) throw createNotInFleetError();
    const records = await findRecords(manager, driverId, [expenseId, id]);
    if (records.some((record) => record.id === id))
      throw new HttpError(409, 'type_changed', 'id belongs to another record.');
    const [expense] = records;
    if (expense?.type !== 'expense' || !expense.data || expense.writeId !== writeId) {
      throw new HttpError(409, 'expense_changed', `The server does not hold write ${writeId} of expense ${expenseId}.`);
    }

    const request: RequestRow = {
      ...pick(expense.data, ['date', 'category', 'vendor', 'note', 'amountCents']),
      id,
      fleetId,
      expenseId,
      driverId,
      driverName: driver.displayName,
      receiptDocumentId,
      receiptRemoteId: null,
      status: 'pending',
      reason: null,
      decidedBy: null,
      decidedByName: null,
      statusChangedAt: nowMs,
      createdAt: nowMs,
    };
    // A unique index allows one pending or approved request for each expense.
    await manager.createQueryBuilder().insert().into(RequestEntity).values(request).orIgnore().execute();
    const wasInserted = await manager.existsBy(RequestEntity, { id, driverId });
    if (!wasInserted) throw new HttpError(409, 'request_exists', 'The expense has a pending or approved request.');
    await publishRequests(manager, [request], nowMs);
    return request;
  });
}

export function decideRequest(
  { dataSource, clock }: ServerContext,
  caller: User,
  id: string,
  decision: Pick<RequestRow, 'status' | 'reason'>,
): Promise<RequestRow> {
  return dataSource.transaction(async (manager) => {
    const { driverId } = await getRequest(manager, { id, fleetId: requireFleetRole(caller, 'manager') });
    const decider = await lockUsers(manager, caller.id, [driverId]);
    // Read again under the lock: a withdrawal, another decision or a role change may have committed.
    const request = await getRequest(manager, { id, fleetId: requireFleetRole(decider, 'manager') });
    assertPending(request);

    const update = {
      ...decision,
      decidedBy: decider.id,
      decidedByName: decider.displayName,
      statusChangedAt: clock.now(),
    };
    await updateRequests(manager, [request], update, clock.now());
    return { ...request, ...update };
  });
}

/** The pending queue is oldest first; every other list is newest first. */
export function listRequests(
  { dataSource }: ServerContext,
  caller: User,
  query: RequestQuery,
): Promise<Page<RequestRow>> {
  const { status, driverId, from = 0, to = Number.MAX_SAFE_INTEGER } = query;
  const where: FindOptionsWhere<RequestRow> = {
    fleetId: requireFleetRole(caller, 'manager'),
    statusChangedAt: And(MoreThanOrEqual(from), LessThan(to)),
    ...(driverId && { driverId }),
    ...(status && { status: status === 'decided' ? In(DECIDED_STATUSES) : status }),
  };
  const direction = status === 'pending' ? 'ASC' : 'DESC';
  return findPage(
    dataSource.manager,
    { entity: RequestEntity, where, timeProperty: 'statusChangedAt', direction },
    query,
  );
}
