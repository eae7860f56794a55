// Field schemas shared by records, requests and forms. A custom message is a code that the app translates.
import { z } from 'zod';
import { JURISDICTION_CODES } from '../jurisdictions/codes';
import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

const LOWER_CASE_UUID = /^[0-9a-f]{8}-(?:[0-9a-f]{4}-){3}[0-9a-f]{12}$/;
// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;
const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31);

/** PostgreSQL rejects NUL characters and unpaired surrogates in text and JSON. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE.test(text);
}

export const idSchema = z.string().regex(LOWER_CASE_UUID);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP_MS);
export const calendarDateSchema = z.iso.date('date_invalid');
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1, error: 'date_invalid' }).length(16);
export const jurisdictionSchema = z.enum(JURISDICTION_CODES);
export const centsSchema = z
  .int('amount_too_large')
  .min(0, 'number_negative')
  .max(MAX_AMOUNT_CENTS, 'amount_too_large');

export const nameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, 'name_too_long')
  .refine(isStorableText, 'text_invalid');
export const requiredNameSchema = nameSchema.min(1, 'required');
export const noteSchema = z.string().max(MAX_NOTE_LENGTH, 'note_too_long').refine(isStorableText, 'text_invalid');
/** Converts the text of an optional form field: blank becomes `null`. */
export const optionalNameTextSchema = nameSchema.transform((text) => text || null);
