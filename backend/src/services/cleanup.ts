import { EVENT_RETENTION_DAYS } from '@hubmile/core/analytics/events';
import { milliseconds } from 'date-fns/milliseconds';
import { LessThan } from 'typeorm';
import type { ServerContext } from '../context';
import { AnalyticsEventEntity } from '../entities/analyticsEvent';
import { InviteEntity } from '../entities/invite';
import { PasswordResetEntity } from '../entities/passwordReset';
import { RateLimitEntity } from '../entities/rateLimit';
import { SessionEntity } from '../entities/session';

/** An expired invite is kept for this long, so that a late driver reads "expired" and not "unknown". */
const EXPIRED_INVITE_RETENTION_MS = milliseconds({ days: 90 });

export async function deleteExpiredRows({ dataSource: { manager }, clock }: ServerContext): Promise<void> {
  const nowMs = clock.now();
  await manager.delete(SessionEntity, { expiresAt: LessThan(nowMs) });
  await manager.delete(PasswordResetEntity, { expiresAt: LessThan(nowMs) });
  await manager.delete(RateLimitEntity, { expire: LessThan(nowMs) });
  await manager.delete(InviteEntity, { expiresAt: LessThan(nowMs - EXPIRED_INVITE_RETENTION_MS) });
  await manager.delete(AnalyticsEventEntity, {
    receivedAt: LessThan(nowMs - milliseconds({ days: EVENT_RETENTION_DAYS })),
  });
}
