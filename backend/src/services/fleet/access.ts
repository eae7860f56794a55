import type { User } from '@hubmile/core/account/user';
import type { EntityManager } from 'typeorm';
import { FleetEntity, type FleetRow } from '../../entities/fleet';
import { HttpError } from '../../httpError';
import { lockUsers } from '../userLocks';

type Membership = Pick<User, 'id' | 'fleetId' | 'fleetRole'>;

export function createNotInFleetError(): HttpError {
  return new HttpError(403, 'not_in_fleet', 'The caller is not a member of this fleet.');
}

/** Returns the user's fleet id, or throws a 403 when the user lacks `role` there. */
export function requireFleetRole(user: Membership, role: 'member' | 'manager'): string {
  if (!user.fleetId) throw createNotInFleetError();
  if (role === 'manager' && user.fleetRole !== 'manager') {
    throw new HttpError(403, 'manager_required', 'The caller is not a fleet manager.');
  }
  return user.fleetId;
}

/** Every change of membership, role or ownership holds this lock. */
export function lockFleet(manager: EntityManager, fleetId: string): Promise<FleetRow | null> {
  return manager.findOne(FleetEntity, { where: { id: fleetId }, lock: { mode: 'for_no_key_update' } });
}

/**
 * Locks the caller's fleet, then the caller and the affected users, and checks `role` under those locks, because it
 * may have changed since authentication.
 */
export async function lockFleetWithRole(
  manager: EntityManager,
  caller: Membership,
  role: 'member' | 'manager' | 'owner',
  findAffectedUserIds: (fleetId: string) => Promise<string[]> | string[] = () => [],
): Promise<FleetRow> {
  const fleet = await lockFleet(manager, requireFleetRole(caller, 'member'));
  if (!fleet) throw createNotInFleetError();
  if (role === 'owner' && fleet.ownerId !== caller.id) {
    throw new HttpError(403, 'owner_required', 'The caller is not the fleet owner.');
  }
  const lockedCaller = await lockUsers(manager, caller.id, await findAffectedUserIds(fleet.id));
  if (requireFleetRole(lockedCaller, role === 'member' ? 'member' : 'manager') !== fleet.id)
    throw createNotInFleetError();
  return fleet;
}

export async function lockUserWithoutFleet(manager: EntityManager, userId: string): Promise<void> {
  const user = await lockUsers(manager, userId);
  if (user.fleetId) throw new HttpError(409, 'already_in_fleet', 'The caller is already a member of a fleet.');
}
