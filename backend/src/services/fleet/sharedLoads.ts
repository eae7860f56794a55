import { randomUUID } from 'node:crypto';
import type { User } from '@hubmile/core/account/user';
import type { Page, SharedLoad, SharedLoadQuery } from '@hubmile/core/fleet/schemas';
import type { Change } from '@hubmile/core/sync/protocol';
import { In, type EntityManager } from 'typeorm';
import type { ServerContext } from '../../context';
import { SharedLoadEntity } from '../../entities/sharedLoad';
import type { UserRow } from '../../entities/user';
import { requireFleetRole } from './access';
import { findPage } from './pagination';

/** Replaces the current fleet's copies of the changed loads. Copies held by a former fleet never change. */
export async function updateSharedLoads(
  manager: EntityManager,
  driver: UserRow,
  acceptedChanges: Change[],
): Promise<void> {
  const { id: driverId, displayName: driverName, fleetId } = driver;
  const loadChanges = acceptedChanges.filter((change) => change.type === 'load');
  if (!fleetId || loadChanges.length === 0) return;

  await manager.delete(SharedLoadEntity, { fleetId, driverId, loadId: In(loadChanges.map((change) => change.id)) });
  const copies = loadChanges.flatMap(({ id: loadId, data }) =>
    data?.sharedWithFleet && data.fleetId === fleetId
      ? [{ id: randomUUID(), fleetId, driverId, driverName, loadId, createdAt: data.createdAt, data }]
      : [],
  );
  await manager.insert(SharedLoadEntity, copies);
}

export async function listSharedLoads(
  { dataSource }: ServerContext,
  caller: User,
  query: SharedLoadQuery,
): Promise<Page<SharedLoad>> {
  const where = { fleetId: requireFleetRole(caller, 'manager'), ...(query.driverId && { driverId: query.driverId }) };
  const page = await findPage(
    dataSource.manager,
    { entity: SharedLoadEntity, where, timeProperty: 'createdAt', direction: 'DESC' },
    query,
  );
  return {
    ...page,
    items: page.items.map(({ loadId, driverId, driverName, data }) => ({ ...data, id: loadId, driverId, driverName })),
  };
}
