import { randomUUID } from 'node:crypto';
import type { AuthResponse, SignInRequest, SignUpRequest } from '@hubmile/core/account/auth';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../context';
import { UserEntity, type UserRow } from '../entities/user';
import { HttpError } from '../httpError';
import { consumeAttempt, limitFailures, type RateLimit, type RateLimitKey } from './rateLimits';
import { createSession } from './sessions';
import { getUser } from './users';

export const SIGN_IN_EMAIL_LIMIT: RateLimit = {
  name: 'sign-in-email',
  maxAttempts: 10,
  windowSeconds: 15 * secondsInMinute,
};
// Limits by IP address are loose because a mobile carrier puts many phones behind one address.
const SIGN_IN_IP_LIMIT: RateLimit = { name: 'sign-in-ip', maxAttempts: 600, windowSeconds: secondsInHour };
const SIGN_UP_IP_LIMIT: RateLimit = { name: 'sign-up-ip', maxAttempts: 600, windowSeconds: secondsInHour };

function createCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'email or password is incorrect.');
}

export async function createAuthResponse(manager: EntityManager, userId: string, nowMs: number): Promise<AuthResponse> {
  return { ...(await createSession(manager, userId, nowMs)), user: await getUser(manager, userId) };
}

export async function signUp(
  { dataSource, clock }: ServerContext,
  { password, ...profile }: SignUpRequest,
  ipAddress: string,
): Promise<AuthResponse> {
  await consumeAttempt(dataSource, [SIGN_UP_IP_LIMIT, ipAddress]);
  const user: UserRow = {
    ...profile,
    id: randomUUID(),
    passwordHash: await hashPassword(password),
    analyticsEnabled: false,
    fleetId: null,
    fleetRole: null,
    syncCounter: 0,
    createdAt: clock.now(),
  };
  return dataSource.transaction(async (manager) => {
    await manager.createQueryBuilder().insert().into(UserEntity).values(user).orIgnore().execute();
    const wasInserted = await manager.existsBy(UserEntity, { id: user.id });
    if (!wasInserted) throw new HttpError(409, 'email_taken', 'An account with this email exists.');
    return createAuthResponse(manager, user.id, clock.now());
  });
}

export function verifyCredentials(
  { dataSource }: ServerContext,
  { email, password }: SignInRequest,
  ipAddress: string,
): Promise<UserRow> {
  const limitKeys: RateLimitKey[] = [
    [SIGN_IN_IP_LIMIT, ipAddress],
    [SIGN_IN_EMAIL_LIMIT, email],
  ];
  return limitFailures(dataSource, limitKeys, async () => {
    const user = await dataSource.manager.findOneBy(UserEntity, { email });
    if (user && (await verifyPassword(user.passwordHash, password))) return user;
    // Hashing takes as long as verifying, so the response time does not reveal whether the account exists.
    if (!user) await hashPassword(password);
    throw createCredentialsError();
  });
}

export async function signIn(
  context: ServerContext,
  credentials: SignInRequest,
  ipAddress: string,
): Promise<AuthResponse> {
  const { id, passwordHash } = await verifyCredentials(context, credentials, ipAddress);
  return context.dataSource.transaction(async (manager) => {
    // A password reset or a deletion may have committed while the password was being verified.
    const unchangedUser = await manager.findOne(UserEntity, {
      where: { id, passwordHash },
      lock: { mode: 'pessimistic_read' },
    });
    if (!unchangedUser) throw createCredentialsError();
    return createAuthResponse(manager, id, context.clock.now());
  });
}
