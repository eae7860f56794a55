import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import { HttpError } from '../httpError';
import { hashSecret } from './tokens';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

/** A limit and the value that it counts by: an e-mail address, a user id or an IP address. */
export type RateLimitKey = readonly [limit: RateLimit, key: string];

function createLimiter(dataSource: DataSource, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: dataSource,
    storeType: 'typeorm',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSeconds,
  });
}

/** Counts one attempt, and throws a 429 past the limit. Keys are stored hashed. */
export async function consumeAttempt(dataSource: DataSource, [limit, key]: RateLimitKey): Promise<void> {
  try {
    await createLimiter(dataSource, limit).consume(hashSecret(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `The ${limit.name} limit is ${limit.maxAttempts} attempts in ${limit.windowSeconds} seconds.`;
    throw new HttpError(429, 'rate_limited', message, {
      'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)),
    });
  }
}

export async function resetAttempts(dataSource: DataSource, [limit, key]: RateLimitKey): Promise<void> {
  await createLimiter(dataSource, limit).delete(hashSecret(key));
}

/** Limits failures of `attempt`. It counts first and refunds on success, so that parallel guesses are counted too. */
export async function limitFailures<Result>(
  dataSource: DataSource,
  limitKeys: RateLimitKey[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (const limitKey of limitKeys) await consumeAttempt(dataSource, limitKey);
  const result = await attempt();
  await Promise.all(limitKeys.map(([limit, key]) => createLimiter(dataSource, limit).reward(hashSecret(key))));
  return result;
}
