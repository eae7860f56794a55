import { expect, it } from 'vitest';
import { detectDocumentMimeType } from './fileSignature';

it.each([
  ['%PDF-1.7', 'application/pdf'],
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'image/heic'],
  ['\0\0\0\x18ftypavif\0\0\0\0mif1', null],
  ['a note that mentions %PDF-', null],
  ['', null],
])('detects %j as %s', (header, expected) => {
  expect(detectDocumentMimeType(Buffer.from(header, 'latin1'))).toBe(expected);
});
