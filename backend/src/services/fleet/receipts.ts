import { randomUUID } from 'node:crypto';
import type { User } from '@hubmile/core/account/user';
import type { ServerContext } from '../../context';
import { ReceiptEntity, type ReceiptRow } from '../../entities/receipt';
import { HttpError } from '../../httpError';
import { lockUsers } from '../userLocks';
import { lockFleet, requireFleetRole } from './access';
import { getRequest, updateRequests } from './requestStore';

type ReceiptFile = Pick<ReceiptRow, 'mime' | 'bytes'>;

/** Keeps the first upload, even after a decision, and returns its id for every repeat. */
export function storeReceipt(
  { dataSource, clock }: ServerContext,
  driverId: string,
  requestId: string,
  file: ReceiptFile,
): Promise<string> {
  return dataSource.transaction(async (manager) => {
    const { fleetId } = await getRequest(manager, { id: requestId, driverId });
    const fleet = await lockFleet(manager, fleetId);
    await lockUsers(manager, driverId);
    const request = await getRequest(manager, { id: requestId, driverId });
    if (!fleet || request.status === 'withdrawn') {
      throw new HttpError(409, 'request_not_pending', 'The request was withdrawn, or its fleet was deleted.');
    }
    if (request.receiptRemoteId) return request.receiptRemoteId;

    const receiptRemoteId = randomUUID();
    await manager.insert(ReceiptEntity, { requestId, fleetId, ...file });
    await updateRequests(manager, [request], { receiptRemoteId }, clock.now());
    return receiptRemoteId;
  });
}

export async function getReceipt({ dataSource }: ServerContext, caller: User, requestId: string): Promise<ReceiptFile> {
  const receipt = await dataSource.manager.findOneBy(ReceiptEntity, {
    requestId,
    fleetId: requireFleetRole(caller, 'manager'),
  });
  if (!receipt) throw new HttpError(404, 'not_found', 'The receipt does not exist.');
  return receipt;
}
