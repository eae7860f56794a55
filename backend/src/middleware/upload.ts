import { promisify } from 'node:util';
import { DOCUMENT_MIME_TYPES, type DocumentMimeType } from '@hubmile/core/records/document';
import { detectDocumentMimeType } from '@hubmile/core/records/fileSignature';
import { MAX_FILE_BYTES } from '@hubmile/core/records/limits';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { HttpError } from '../httpError';

const parseMultipart = promisify(
  multer({ defParamCharset: 'utf8', limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 } }).single('file'),
);

function createMalformedUploadError(): HttpError {
  return new HttpError(400, 'invalid_request', 'The body must be multipart/form-data with one part named file.');
}

/** Reads the multipart part `file` into memory. Its type comes from its content, never from the client. */
export async function readUploadedFile(
  request: Request,
  response: Response,
): Promise<{ mime: DocumentMimeType; bytes: Buffer }> {
  try {
    await parseMultipart(request, response);
  } catch (error) {
    const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge
      ? new HttpError(413, 'file_too_large', `file exceeds 20 MB (${MAX_FILE_BYTES} bytes).`)
      : createMalformedUploadError();
  }
  if (!request.file) throw createMalformedUploadError();

  const mime = detectDocumentMimeType(request.file.buffer);
  if (!mime)
    throw new HttpError(415, 'file_type_unsupported', `file must be one of ${DOCUMENT_MIME_TYPES.join(', ')}.`);
  return { mime, bytes: request.file.buffer };
}
