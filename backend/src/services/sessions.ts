import { randomUUID } from 'node:crypto';
import type { TokenPair } from '@hubmile/core/account/auth';
import type { User } from '@hubmile/core/account/user';
import { milliseconds } from 'date-fns/milliseconds';
import type { EntityManager } from 'typeorm';
import type { ServerContext } from '../context';
import { DeletedAccountTokenEntity } from '../entities/deletedAccountToken';
import { SessionEntity } from '../entities/session';
import { TokenPairEntity } from '../entities/tokenPair';
import { HttpError } from '../httpError';
import { generateToken, hashSecret } from './tokens';
import { USER_JSON_SQL } from './users';

const ACCESS_LIFETIME_MS = milliseconds({ minutes: 15 });
const REFRESH_LIFETIME_MS = milliseconds({ days: 90 });

/** The caller of an authenticated request, as of one database snapshot. */
export interface AuthenticatedSession {
  sessionId: string;
  user: User;
  userSyncCounter: number;
  highestSyncCounter: number;
}

async function issueTokenPair(
  manager: EntityManager,
  sessionId: string,
  parentRefreshHash: string | null,
  nowMs: number,
): Promise<TokenPair> {
  const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
  await manager.insert(TokenPairEntity, {
    refreshHash: hashSecret(tokens.refreshToken),
    accessHash: hashSecret(tokens.accessToken),
    parentRefreshHash,
    sessionId,
    accessExpiresAt: nowMs + ACCESS_LIFETIME_MS,
  });
  return tokens;
}

export async function createSession(manager: EntityManager, userId: string, nowMs: number): Promise<TokenPair> {
  const id = randomUUID();
  await manager.insert(SessionEntity, { id, userId, highestSyncCounter: 0, expiresAt: nowMs + REFRESH_LIFETIME_MS });
  return issueTokenPair(manager, id, null, nowMs);
}

/**
 * Rotates a refresh token. The token and all its successors stay valid until one successor is presented, because a
 * response can be lost and a request can arrive after its retry.
 */
export function refreshSession({ dataSource, clock }: ServerContext, refreshToken: string): Promise<TokenPair> {
  const refreshHash = hashSecret(refreshToken);
  const nowMs = clock.now();
  return dataSource.transaction(async (manager) => {
    // The update locks the session, so concurrent rotations run one at a time.
    const [, sessionCount] = await manager.query<[unknown, number]>(
      `UPDATE sessions SET expires_at = $2
       WHERE id = (SELECT session_id FROM token_pairs WHERE refresh_hash = $1) AND expires_at > $3`,
      [refreshHash, nowMs + REFRESH_LIFETIME_MS, nowMs],
    );
    const presentedPair = sessionCount === 1 ? await manager.findOneBy(TokenPairEntity, { refreshHash }) : null;
    if (!presentedPair) {
      throw (await manager.existsBy(DeletedAccountTokenEntity, { refreshHash }))
        ? new HttpError(401, 'account_deleted', 'The account was deleted.')
        : new HttpError(401, 'unauthorized', 'refreshToken is unknown, revoked or expired.');
    }
    await manager.query(
      'DELETE FROM token_pairs WHERE session_id = $1 AND refresh_hash <> $2 AND parent_refresh_hash IS DISTINCT FROM $2',
      [presentedPair.sessionId, refreshHash],
    );
    return issueTokenPair(manager, presentedPair.sessionId, refreshHash, nowMs);
  });
}

export async function findSession(
  { dataSource, clock }: ServerContext,
  accessToken: string,
): Promise<AuthenticatedSession | undefined> {
  const [session] = await dataSource.query<AuthenticatedSession[]>(
    `SELECT sessions.id AS "sessionId", ${USER_JSON_SQL} AS "user",
            users.sync_counter::float8 AS "userSyncCounter",
            sessions.highest_sync_counter::float8 AS "highestSyncCounter"
     FROM token_pairs
     JOIN sessions ON sessions.id = token_pairs.session_id
     JOIN users ON users.id = sessions.user_id
     WHERE token_pairs.access_hash = $1 AND token_pairs.access_expires_at > $2`,
    [hashSecret(accessToken), clock.now()],
  );
  return session;
}

export async function revokeSession({ dataSource }: ServerContext, sessionId: string): Promise<void> {
  await dataSource.manager.delete(SessionEntity, { id: sessionId });
}
