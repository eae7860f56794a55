import type { z } from 'zod';
import { documentSchema } from './document';
import { expenseSchema } from './expense';
import { loadSchema } from './load';
import { requestSchema } from './request';
import { shiftSchema } from './shift';

export const RECORD_SCHEMAS = {
  load: loadSchema,
  shift: shiftSchema,
  expense: expenseSchema,
  document: documentSchema,
  request: requestSchema,
};

export const CLIENT_RECORD_TYPES = ['load', 'shift', 'expense', 'document'] as const;
export const RECORD_TYPES = [...CLIENT_RECORD_TYPES, 'request'] as const;

export type RecordType = (typeof RECORD_TYPES)[number];
/** The record types that a phone may write. */
export type ClientRecordType = (typeof CLIENT_RECORD_TYPES)[number];
export type RecordData<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;
export type StoredRecord<Type extends RecordType> = RecordData<Type> & { id: string };
