import type { AuthResponse, ResetConfirmation } from '@hubmile/core/account/auth';
import { hash as hashPassword } from '@node-rs/argon2';
import { millisecondsInHour, secondsInHour } from 'date-fns/constants';
import { MoreThan } from 'typeorm';
import type { ServerContext } from '../context';
import { PasswordResetEntity, type PasswordResetRow } from '../entities/passwordReset';
import { SessionEntity } from '../entities/session';
import { UserEntity } from '../entities/user';
import { HttpError } from '../httpError';
import { composeResetMail } from '../mail/resetMail';
import { createAuthResponse, SIGN_IN_EMAIL_LIMIT } from './credentials';
import { consumeAttempt, resetAttempts, type RateLimit } from './rateLimits';
import { generateToken, hashSecret } from './tokens';

const LINK_LIFETIME_MS = millisecondsInHour;
const RESET_EMAIL_LIMIT: RateLimit = { name: 'reset-email', maxAttempts: 5, windowSeconds: secondsInHour };
const RESET_IP_LIMIT: RateLimit = { name: 'reset-ip', maxAttempts: 300, windowSeconds: secondsInHour };

function createInvalidLinkError(): HttpError {
  return new HttpError(400, 'reset_link_invalid', 'token is unknown, used or expired.');
}

export async function requestPasswordReset(
  { dataSource, mailer, logger, clock, publicUrl }: ServerContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  await consumeAttempt(dataSource, [RESET_IP_LIMIT, ipAddress]);
  await consumeAttempt(dataSource, [RESET_EMAIL_LIMIT, email]);
  const token = generateToken();
  // Known and unknown addresses run the same statements, so the response time does not tell them apart.
  await dataSource.query(
    'INSERT INTO password_resets (token_hash, user_id, expires_at) SELECT $1, id, $2 FROM users WHERE email = $3',
    [hashSecret(token), clock.now() + LINK_LIFETIME_MS, email],
  );
  const user = await dataSource.manager.findOneBy(UserEntity, { email });
  if (!user) return;

  const link = `${publicUrl}/reset-password?${new URLSearchParams({ token, lang: user.language })}`;
  // Not awaited, for the same reason, and because a slow SMTP server must not hold the request.
  mailer.sendMail(composeResetMail(user, link)).catch((error: unknown) => {
    logger.error({ reason: String(error) }, 'password reset mail was not sent');
  });
}

export function findPasswordReset(
  { dataSource, clock }: ServerContext,
  token: string,
): Promise<PasswordResetRow | null> {
  return dataSource.manager.findOneBy(PasswordResetEntity, {
    tokenHash: hashSecret(token),
    expiresAt: MoreThan(clock.now()),
  });
}

/** Sets the password, revokes every session and reset link, and returns the user's id. */
export async function resetPassword(context: ServerContext, { token, password }: ResetConfirmation): Promise<string> {
  const reset = await findPasswordReset(context, token);
  if (!reset) throw createInvalidLinkError();
  const { userId, tokenHash } = reset;
  const passwordHash = await hashPassword(password);

  const { email } = await context.dataSource.transaction(async (manager) => {
    // The update locks the user, so only one of two concurrent uses still finds the link.
    await manager.update(UserEntity, { id: userId }, { passwordHash });
    if (!(await manager.existsBy(PasswordResetEntity, { tokenHash }))) throw createInvalidLinkError();
    await manager.delete(PasswordResetEntity, { userId });
    await manager.delete(SessionEntity, { userId });
    return manager.findOneByOrFail(UserEntity, { id: userId });
  });
  await resetAttempts(context.dataSource, [SIGN_IN_EMAIL_LIMIT, email]);
  return userId;
}

export async function resetPasswordAndSignIn(
  context: ServerContext,
  confirmation: ResetConfirmation,
): Promise<AuthResponse> {
  const userId = await resetPassword(context, confirmation);
  return context.dataSource.transaction((manager) => createAuthResponse(manager, userId, context.clock.now()));
}
