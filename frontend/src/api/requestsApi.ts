import {
  createPageSchema,
  fleetRequestSchema,
  type Page,
  type RequestQuery,
  type RequestSubmission,
} from '@hubmile/core/fleet/schemas';
import type { ReimbursementRequest } from '@hubmile/core/records/request';
import type { PageParams } from './fleetApi';
import { FILE_TRANSFER_TIMEOUT_MS, uploadFile, type SendRequest } from './httpClient';

type RequestParams = PageParams & Omit<RequestQuery, keyof PageParams>;

export async function fetchFleetRequests(
  send: SendRequest,
  params: RequestParams,
): Promise<Page<ReimbursementRequest>> {
  return createPageSchema(fleetRequestSchema).parse(await send({ url: '/fleet/requests', params }));
}

export async function postRequest(send: SendRequest, data: RequestSubmission): Promise<void> {
  await send({ method: 'POST', url: '/fleet/requests', data });
}

export async function postRequestAction(
  send: SendRequest,
  requestId: string,
  action: 'approve' | 'reject' | 'withdraw',
  reason?: string,
): Promise<void> {
  await send({ method: 'POST', url: `/fleet/requests/${requestId}/${action}`, data: { reason } });
}

export async function postReceipt(send: SendRequest, requestId: string, filePart: Blob): Promise<void> {
  await uploadFile(send, `/requests/${requestId}/receipt`, filePart);
}

export async function fetchReceipt(send: SendRequest, requestId: string): Promise<Uint8Array> {
  const body = await send({
    url: `/requests/${requestId}/receipt`,
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(body as ArrayBuffer);
}
