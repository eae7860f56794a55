import type { DocumentMimeType } from './document';

export const SIGNATURE_BYTE_COUNT = 32;

const SIGNATURES: [DocumentMimeType, RegExp][] = [
  ['application/pdf', /^(?:\xef\xbb\xbf)?\s*%PDF-/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  // The HEVC brand is either the major brand or, after a generic `mif1`, a compatible one.
  ['image/heic', /^.{4}ftyp(?:.{4})*(?:heic|heix|hevc|hevx)/s],
];

/** The phone and the server share this rule, so a file that one accepts is never refused by the other. */
export function detectDocumentMimeType(bytes: Uint8Array): DocumentMimeType | null {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return SIGNATURES.find(([, signature]) => signature.test(header))?.[0] ?? null;
}
