import { randomInt } from 'node:crypto';
import type { User } from '@hubmile/core/account/user';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '@hubmile/core/fleet/inviteCode';
import type { Invite } from '@hubmile/core/fleet/schemas';
import { secondsInHour } from 'date-fns/constants';
import { milliseconds } from 'date-fns/milliseconds';
import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../../context';
import { InviteEntity } from '../../entities/invite';
import { UserEntity } from '../../entities/user';
import { HttpError } from '../../httpError';
import { limitFailures, type RateLimit, type RateLimitKey } from '../rateLimits';
import { lockFleet, lockFleetWithRole, lockUserWithoutFleet } from './access';

const JOIN_USER_LIMIT: RateLimit = { name: 'invite-user', maxAttempts: 10, windowSeconds: secondsInHour };
const JOIN_IP_LIMIT: RateLimit = { name: 'invite-ip', maxAttempts: 300, windowSeconds: secondsInHour };

function createInviteNotFoundError(): HttpError {
  return new HttpError(404, 'invite_not_found', 'code is unknown or was revoked.');
}

async function generateUnusedCode(manager: EntityManager): Promise<string> {
  const characters = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  );
  const code = characters.join('');
  return (await manager.existsBy(InviteEntity, { code })) ? generateUnusedCode(manager) : code;
}

export function createInvite({ dataSource, clock }: ServerContext, caller: User): Promise<Invite> {
  return dataSource.transaction(async (manager) => {
    const fleet = await lockFleetWithRole(manager, caller, 'manager');
    const invite = {
      code: await generateUnusedCode(manager),
      expiresAt: clock.now() + milliseconds({ days: INVITE_LIFETIME_DAYS }),
    };
    await manager.insert(InviteEntity, { ...invite, fleetId: fleet.id, isUsed: false, usedBy: null });
    return invite;
  });
}

export function revokeInvite({ dataSource }: ServerContext, caller: User, code: string): Promise<void> {
  return dataSource.transaction(async (manager) => {
    const fleet = await lockFleetWithRole(manager, caller, 'manager');
    const { affected } = await manager.delete(InviteEntity, { code, fleetId: fleet.id, isUsed: false });
    if (!affected) throw createInviteNotFoundError();
  });
}

async function redeemInvite(manager: EntityManager, userId: string, code: string, nowMs: number): Promise<void> {
  const invite = await manager.findOneBy(InviteEntity, { code });
  if (!invite || !(await lockFleet(manager, invite.fleetId))) throw createInviteNotFoundError();
  await lockUserWithoutFleet(manager, userId);
  if (invite.expiresAt <= nowMs)
    throw new HttpError(410, 'invite_expired', `code expired after ${INVITE_LIFETIME_DAYS} days.`);

  const { affected } = await manager.update(InviteEntity, { code, isUsed: false }, { isUsed: true, usedBy: userId });
  if (!affected) throw new HttpError(409, 'invite_used', 'code has already been used.');
  await manager.update(UserEntity, { id: userId }, { fleetId: invite.fleetId, fleetRole: 'driver' });
}

export function joinFleet(
  { dataSource, clock }: ServerContext,
  userId: string,
  code: string,
  ipAddress: string,
): Promise<void> {
  const limitKeys: RateLimitKey[] = [
    [JOIN_IP_LIMIT, ipAddress],
    [JOIN_USER_LIMIT, userId],
  ];
  return limitFailures(dataSource, limitKeys, () =>
    dataSource.transaction((manager) => redeemInvite(manager, userId, code, clock.now())),
  );
}
