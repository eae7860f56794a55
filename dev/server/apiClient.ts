import { MAX_SYNC_ROWS, type Change } from '@hubmile/core/sync/protocol';
import { getAdapter } from 'axios';
import { chunk } from 'es-toolkit';
import { createHttpClient, type SendRequest } from '../../frontend/src/api/httpClient';
import { postSync } from '../../frontend/src/api/syncApi';

/** Calls the API with the app's own client, without a device. */
export function createApiClient(apiUrl: string, accessToken?: string): SendRequest {
  const send = createHttpClient({ apiUrl, httpAdapter: getAdapter('http') });
  return (config) =>
    send({
      ...config,
      proxy: false,
      headers: { ...config.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    });
}

export async function pushChanges(send: SendRequest, changes: Change[]): Promise<void> {
  let cursor: string | null = null;
  for (const page of chunk(changes, MAX_SYNC_ROWS)) {
    const response = await postSync(send, { cursor, changes: page });
    if ('reset' in response) throw new Error('The server reset the cursor');
    const refusal = response.results.find((result) => result.error);
    if (refusal) throw new Error(`Record ${refusal.id} was refused: ${refusal.error?.message}`);
    cursor = response.cursor;
  }
}
