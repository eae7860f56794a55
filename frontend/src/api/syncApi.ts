import { syncResponseSchema, type SyncRequest, type SyncResponse } from '@hubmile/core/sync/protocol';
import type { SendRequest } from './httpClient';

/** Allows for a full page on a weak connection. */
const SYNC_TIMEOUT_MS = 60_000;

export async function postSync(send: SendRequest, data: SyncRequest): Promise<SyncResponse> {
  return syncResponseSchema.parse(await send({ method: 'POST', url: '/sync', data, timeout: SYNC_TIMEOUT_MS }));
}
