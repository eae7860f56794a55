import { errorResponseSchema } from '@hubmile/core/api/errors';
import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Device } from '../device/device';
import { AppError } from '../utils/appError';

const REQUEST_TIMEOUT_MS = 30_000;
export const FILE_TRANSFER_TIMEOUT_MS = 180_000;
const TRANSIENT_STATUSES = [401, 408, 429];

/** Sends a request and returns the response body. */
export type SendRequest = (config: AxiosRequestConfig) => Promise<unknown>;

/** An error status. `code` is `null` when the body is not ours, as from a proxy or a captive portal. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | null,
  ) {
    super(`The server responded ${status} ${code ?? ''}`);
  }
}

/** True when our server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError & { code: string } {
  return (
    error instanceof ApiError && error.code !== null && error.status < 500 && !TRANSIENT_STATUSES.includes(error.status)
  );
}

export function createHttpClient({ apiUrl, httpAdapter }: Pick<Device, 'apiUrl' | 'httpAdapter'>): SendRequest {
  // No default Content-Type: a JSON one would make axios serialize uploads as JSON.
  const axios = createAxios({ baseURL: apiUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });

  return async (config) => {
    try {
      return (await axios.request<unknown>(config)).data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      // The axios error is not kept as the cause, because it holds the tokens and the request body.
      if (!error.response) throw new AppError('network');
      throw new ApiError(
        error.response.status,
        errorResponseSchema.safeParse(error.response.data).data?.error.code ?? null,
      );
    }
  };
}

export function uploadFile(send: SendRequest, url: string, filePart: Blob): Promise<unknown> {
  const data = new FormData();
  data.append('file', filePart);
  return send({ method: 'POST', url, data, timeout: FILE_TRANSFER_TIMEOUT_MS });
}
