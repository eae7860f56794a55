import type { EventBatch } from '@hubmile/core/analytics/events';
import type { SendRequest } from './httpClient';

export async function postEvents(send: SendRequest, data: EventBatch): Promise<void> {
  await send({ method: 'POST', url: '/events', data });
}
