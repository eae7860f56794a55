import { z } from 'zod';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;
/** Omits characters that are confused with one another: 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

export const inviteCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .pipe(
    z
      .string()
      .length(INVITE_CODE_LENGTH, 'invite_code_invalid')
      .regex(/^[A-Z\d]*$/, 'invite_code_invalid'),
  );

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}
