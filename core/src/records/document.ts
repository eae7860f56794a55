import { z } from 'zod';
import { idSchema, requiredNameSchema } from './fields';
import { MAX_FILE_BYTES } from './limits';

export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic'] as const;

/** Metadata only: the file stays on the device that attached it. */
export const documentSchema = z.object({
  parentType: z.enum(['load', 'expense']),
  parentId: idSchema,
  role: z.enum(['receipt', 'attachment']).default('attachment'),
  mime: z.enum(DOCUMENT_MIME_TYPES),
  name: requiredNameSchema,
  sizeBytes: z.int().min(0).max(MAX_FILE_BYTES),
});

export type DocumentData = z.infer<typeof documentSchema>;
export type DocumentRecord = DocumentData & { id: string };
export type DocumentMimeType = DocumentData['mime'];
