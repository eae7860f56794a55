type LocalErrorCode =
  | 'network'
  | 'account_changed'
  | 'storage_full'
  | 'storage_failed'
  | 'keychain_locked'
  | 'response_unreadable'
  | 'camera_denied'
  | 'picker_busy'
  | 'photo_unreadable'
  | 'file_too_large'
  | 'file_type_unsupported'
  | 'export_too_large'
  | 'record_missing'
  | 'shift_open';

/** A failure with a cause that the user can be told. The UI translates `code`. */
export class AppError extends Error {
  constructor(
    readonly code: LocalErrorCode,
    options?: ErrorOptions,
  ) {
    super(options?.cause instanceof Error ? `${code}: ${options.cause.message}` : code, options);
  }
}

const DISK_FULL_MESSAGE = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && (DISK_FULL_MESSAGE.test(error.message) || isDiskFullError(error.cause));
}
