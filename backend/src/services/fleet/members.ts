import type { FleetRole, User } from '@hubmile/core/account/user';
import type { Member, Page, PageQuery } from '@hubmile/core/fleet/schemas';
import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../../context';
import { FleetEntity, type FleetRow } from '../../entities/fleet';
import { UserEntity, type UserRow } from '../../entities/user';
import { HttpError } from '../../httpError';
import { lockFleetWithRole, requireFleetRole } from './access';
import { findPage } from './pagination';

function convertToMember({ id, displayName, email, fleetRole }: UserRow): Member {
  return { id, displayName, email, role: fleetRole ?? 'driver' };
}

/** The owner's membership and role change only through a transfer. */
async function getMemberOtherThanOwner(manager: EntityManager, fleet: FleetRow, userId: string): Promise<UserRow> {
  if (userId === fleet.ownerId)
    throw new HttpError(409, 'owner_cannot_leave', 'The owner must first transfer the fleet to another member.');
  const member = await manager.findOneBy(UserEntity, { id: userId, fleetId: fleet.id });
  if (!member) throw new HttpError(404, 'not_found', `User ${userId} is not a member of this fleet.`);
  return member;
}

export async function listMembers(
  { dataSource }: ServerContext,
  caller: User,
  query: PageQuery,
): Promise<Page<Member>> {
  const where = { fleetId: requireFleetRole(caller, 'manager') };
  const page = await findPage(
    dataSource.manager,
    { entity: UserEntity, where, timeProperty: 'createdAt', direction: 'ASC' },
    query,
  );
  return { ...page, items: page.items.map(convertToMember) };
}

export function setMemberRole(
  { dataSource }: ServerContext,
  caller: User,
  userId: string,
  fleetRole: FleetRole,
): Promise<Member> {
  return dataSource.transaction(async (manager) => {
    const fleet = await lockFleetWithRole(manager, caller, 'owner', () => [userId]);
    const member = await getMemberOtherThanOwner(manager, fleet, userId);
    await manager.update(UserEntity, { id: userId }, { fleetRole });
    return convertToMember({ ...member, fleetRole });
  });
}

/** Any member may remove themselves, a manager may remove drivers, and the owner may remove managers. */
export function removeMember({ dataSource }: ServerContext, caller: User, userId: string): Promise<void> {
  const isLeaving = userId === caller.id;
  return dataSource.transaction(async (manager) => {
    const fleet = await lockFleetWithRole(manager, caller, isLeaving ? 'member' : 'manager', () => [userId]);
    const member = await getMemberOtherThanOwner(manager, fleet, userId);
    if (!isLeaving && member.fleetRole === 'manager' && caller.id !== fleet.ownerId) {
      throw new HttpError(403, 'owner_required', 'Only the fleet owner can remove a manager.');
    }
    await manager.update(UserEntity, { id: userId }, { fleetId: null, fleetRole: null });
  });
}

export function transferFleet({ dataSource }: ServerContext, caller: User, newOwnerId: string): Promise<void> {
  return dataSource.transaction(async (manager) => {
    const fleet = await lockFleetWithRole(manager, caller, 'owner', () => [newOwnerId]);
    await getMemberOtherThanOwner(manager, fleet, newOwnerId);
    await manager.update(FleetEntity, { id: fleet.id }, { ownerId: newOwnerId });
    await manager.update(UserEntity, { id: newOwnerId }, { fleetRole: 'manager' });
    await manager.update(UserEntity, { id: caller.id }, { fleetRole: 'driver' });
  });
}
