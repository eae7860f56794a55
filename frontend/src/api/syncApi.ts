import { syncResponseSchema, type SyncRequest, type SyncResponse } from '@hubmile/core/sync/protocol';
import { AppError } from '../utils/appError';
import type { SendRequest } from './httpClient';

/** Allows for a full page on a weak connection. */
export const SYNC_TIMEOUT_MS = 60_000;

export async function postSync(send: SendRequest, data: SyncRequest): Promise<SyncResponse> {
  const parsed = syncResponseSchema.safeParse(
    await send({ method: 'POST', url: '/sync', data, timeout: SYNC_TIMEOUT_MS }),
  );
  // Skipping an unreadable row would leave totals silently incomplete, so the whole page fails.
  if (!parsed.success) throw new AppError('response_unreadable');
  return parsed.data;
}
