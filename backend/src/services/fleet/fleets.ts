import { randomUUID } from 'node:crypto';
import type { User } from '@hubmile/core/account/user';
import type { Fleet } from '@hubmile/core/fleet/schemas';
import { IsNull, MoreThan, type EntityManager } from 'typeorm';
import type { ServerContext } from '../../context';
import { FleetEntity } from '../../entities/fleet';
import { InviteEntity } from '../../entities/invite';
import { RequestEntity } from '../../entities/request';
import { UserEntity } from '../../entities/user';
import { getUser } from '../users';
import { createNotInFleetError, lockFleetWithRole, lockUserWithoutFleet, requireFleetRole } from './access';
import { withdrawPendingRequests } from './requestWithdrawal';

export async function getFleet({ dataSource: { manager }, clock }: ServerContext, userId: string): Promise<Fleet> {
  const user = await getUser(manager, userId);
  const fleetId = requireFleetRole(user, 'member');
  const fleet = await manager.findOneBy(FleetEntity, { id: fleetId });
  if (!fleet) throw createNotInFleetError();
  const memberView = { ...fleet, memberCount: await manager.countBy(UserEntity, { fleetId }) };
  if (user.fleetRole !== 'manager') return memberView;

  const invites = await manager.find(InviteEntity, {
    select: { code: true, expiresAt: true },
    where: { fleetId, isUsed: false, expiresAt: MoreThan(clock.now()) },
    order: { expiresAt: 'DESC' },
  });
  const [pendingTotals] = await manager.query<Pick<Fleet, 'pendingCount' | 'pendingCents'>[]>(
    `SELECT count(*)::float8 AS "pendingCount", coalesce(sum(amount_cents), 0)::float8 AS "pendingCents"
     FROM requests WHERE fleet_id = $1 AND status = 'pending'`,
    [fleetId],
  );
  return { ...memberView, invites, ...pendingTotals };
}

export function createFleet({ dataSource, clock }: ServerContext, ownerId: string, name: string): Promise<void> {
  return dataSource.transaction(async (manager) => {
    await lockUserWithoutFleet(manager, ownerId);
    const fleetId = randomUUID();
    await manager.insert(FleetEntity, { id: fleetId, name, ownerId, createdAt: clock.now() });
    await manager.update(UserEntity, { id: ownerId }, { fleetId, fleetRole: 'manager' });
  });
}

/** Members, and former members with requests. */
async function findUsersAffectedByDeletion(manager: EntityManager, fleetId: string): Promise<string[]> {
  const users = await manager.query<{ id: string }[]>(
    `SELECT id FROM users WHERE fleet_id = $1
     UNION SELECT driver_id FROM requests WHERE fleet_id = $1 AND driver_id IS NOT NULL`,
    [fleetId],
  );
  return users.map((user) => user.id);
}

export function deleteFleet({ dataSource, clock }: ServerContext, caller: User): Promise<void> {
  return dataSource.transaction(async (manager) => {
    const { id: fleetId } = await lockFleetWithRole(manager, caller, 'owner', (id) =>
      findUsersAffectedByDeletion(manager, id),
    );
    await withdrawPendingRequests(manager, { fleetId }, clock.now());
    await manager.delete(RequestEntity, { fleetId, driverId: IsNull() });
    await manager.update(UserEntity, { fleetId }, { fleetId: null, fleetRole: null });
    // Invites, shared loads and receipts are removed by cascade.
    await manager.delete(FleetEntity, { id: fleetId });
  });
}
