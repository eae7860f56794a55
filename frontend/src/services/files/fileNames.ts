import type { DocumentMimeType } from '@hubmile/core/records/document';

/** Short enough for a 255-byte file name when every character takes three bytes. */
const MAX_BASE_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS = /[^\w\u00c0-\ud7ff()+,-]+/g;

export const FILE_EXTENSIONS: Record<DocumentMimeType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

/** Converts a document's display name to a name that is safe in a path or an archive. */
export function buildSafeFileName(name: string, mime: DocumentMimeType): string {
  const baseName = name
    .replace(/\.\w{1,5}$/, '')
    .replace(UNSAFE_CHARACTERS, ' ')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .trim();
  return `${baseName || 'document'}.${FILE_EXTENSIONS[mime]}`;
}
