import { z } from 'zod';

export type ErrorCode =
  | 'invalid_request'
  | 'request_too_large'
  | 'not_found'
  | 'rate_limited'
  | 'server_error'
  // Accounts
  | 'unauthorized'
  | 'invalid_credentials'
  | 'email_taken'
  | 'account_deleted'
  | 'reset_link_invalid'
  | 'manager_cannot_delete_account'
  // Sync rows
  | 'invalid_record'
  | 'type_changed'
  | 'clock_ahead'
  | 'shift_open'
  | 'shift_ended'
  // Files
  | 'file_too_large'
  | 'file_type_unsupported'
  // Fleets
  | 'not_in_fleet'
  | 'already_in_fleet'
  | 'manager_required'
  | 'owner_required'
  | 'owner_cannot_leave'
  | 'invite_not_found'
  | 'invite_expired'
  | 'invite_used'
  | 'expense_changed'
  | 'request_exists'
  | 'request_not_pending';

/** `code` is any string, so that an app can read the errors of a later server. */
export const errorDetailSchema = z.object({ code: z.string(), message: z.string() });
export const errorResponseSchema = z.object({ error: errorDetailSchema });
