import { randomUUID } from 'node:crypto';
import { isDecided, type RequestData } from '@hubmile/core/records/request';
import type { Change } from '@hubmile/core/sync/protocol';
import { getNextUpdatedAt } from '@hubmile/core/sync/stamp';
import { Any, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { RequestEntity, type RequestRow } from '../../entities/request';
import { HttpError } from '../../httpError';
import { findRecords, writeRecords } from '../sync/recordStore';

function convertToRequestData({ id: _id, statusChangedAt, ...fields }: RequestRow): RequestData {
  return { ...fields, decidedAt: isDecided(fields.status) ? statusChangedAt : null };
}

export function convertToRequestResponse(row: RequestRow): RequestData & { id: string; updatedAt: number } {
  return { id: row.id, ...convertToRequestData(row), updatedAt: row.statusChangedAt };
}

/** Responds 404 for another user's request too, so that an outsider cannot tell whether an id exists. */
export async function getRequest(manager: EntityManager, where: FindOptionsWhere<RequestRow>): Promise<RequestRow> {
  const request = await manager.findOneBy(RequestEntity, where);
  if (!request) throw new HttpError(404, 'not_found', 'The request does not exist.');
  return request;
}

/** Writes each request to its driver's synced records. Requires `lockUsers` on those drivers. */
export async function publishRequests(manager: EntityManager, requests: RequestRow[], nowMs: number): Promise<void> {
  for (const driverId of new Set(requests.flatMap((request) => request.driverId ?? []))) {
    const driverRequests = requests.filter((request) => request.driverId === driverId);
    const previousRecords = await findRecords(
      manager,
      driverId,
      driverRequests.map((request) => request.id),
    );
    const previousTimes = new Map(previousRecords.map((record) => [record.id, record.updatedAt]));
    const changes = driverRequests.map((request): Change => ({
      type: 'request',
      id: request.id,
      updatedAt: getNextUpdatedAt(nowMs, previousTimes.get(request.id)),
      writeId: randomUUID(),
      deleted: false,
      data: convertToRequestData(request),
    }));
    await writeRecords(manager, driverId, changes);
  }
}

/** Applies `update` to `requests` and publishes them. Requires `lockUsers` on their drivers before they were read. */
export async function updateRequests(
  manager: EntityManager,
  requests: RequestRow[],
  update: Partial<RequestRow>,
  nowMs: number,
): Promise<void> {
  await manager.update(RequestEntity, { id: Any(requests.map((request) => request.id)) }, update);
  await publishRequests(
    manager,
    requests.map((request) => ({ ...request, ...update })),
    nowMs,
  );
}

export function assertPending(request: RequestRow): void {
  if (request.status !== 'pending')
    throw new HttpError(409, 'request_not_pending', `The request is ${request.status}.`);
}
