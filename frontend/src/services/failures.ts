import { ApiError } from '../api/httpClient';
import type { Device } from '../device/device';
import { AppError, isDiskFullError } from '../utils/appError';

/** The key of the message that describes `error` to the user. */
export function getErrorCode(error: unknown): string {
  if (isDiskFullError(error)) return 'storage_full';
  if (error instanceof AppError) return error.code;
  if (error instanceof ApiError) return error.code ?? (error.status === 413 ? 'request_too_large' : 'server_error');
  return 'unknown';
}

/** Logs defects and storage failures. A lost connection or a refusal is part of normal operation. */
export function reportUnexpectedError(device: Device, error: unknown): void {
  const isExpected = error instanceof ApiError || (error instanceof AppError && error.code !== 'storage_failed');
  if (!isExpected) device.reportError(error);
}

/** For work whose failure must not fail the caller. The returned promise never rejects. */
export async function runBestEffort(device: Device, work: Promise<unknown>): Promise<void> {
  await work.catch((error: unknown) => reportUnexpectedError(device, error));
}
