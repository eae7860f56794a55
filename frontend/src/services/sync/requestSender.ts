// The second and third steps of a reimbursement request. Both are idempotent, and driven by stored rows.
import { isRefusal } from '../../api/httpClient';
import { postReceipt, postRequest } from '../../api/requestsApi';
import { listAttachments, selectReceipt } from '../../db/repositories/documentRepository';
import {
  deleteOutboxEntries,
  listOutstandingUploads,
  listSendableOutboxEntries,
  markOutboxEntryRefused,
  markUploadFailed,
} from '../../db/repositories/requestRepository';
import type { FileReference } from '../../device/files';
import { AppError } from '../../utils/appError';
import type { AccountContext } from '../account/accountContext';
import { getErrorCode } from '../failures';
import type { DocumentService } from '../files/documentService';
import { shrinkPhoto } from '../files/photos';

/** Returns whether anything was sent. */
export async function submitRequests({ database, send }: AccountContext): Promise<boolean> {
  const sendableEntries = await database.read(listSendableOutboxEntries);
  for (const { entry, writeId } of sendableEntries) {
    const { id, expenseId, fleetId } = entry;
    const receipt = selectReceipt(await database.read((db) => listAttachments(db, [expenseId])));
    try {
      await postRequest(send, { id, expenseId, fleetId, writeId, receiptDocumentId: receipt?.id ?? null });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // Another device made the same request, and that one arrives through sync.
      const isDuplicate = error.code === 'request_exists';
      await database.write<unknown>((db) =>
        isDuplicate ? deleteOutboxEntries(db, [id]) : markOutboxEntryRefused(db, id, error.code),
      );
    }
  }
  return sendableEntries.length > 0;
}

async function uploadReceipt({ device, send }: AccountContext, requestId: string, file: FileReference): Promise<void> {
  // An imported image may be large and carry an EXIF position, so every image is encoded again.
  const isImage = file.mime !== 'application/pdf';
  const upload = isImage
    ? { uri: await shrinkPhoto(device, file.uri), name: 'receipt.jpg', mime: 'image/jpeg' }
    : { ...file, name: 'receipt.pdf' };
  try {
    await postReceipt(send, requestId, await device.files.createUploadPart(upload));
  } finally {
    if (isImage) await device.files.deleteTemporaryFile(upload.uri);
  }
}

function needsAttention(error: unknown): boolean {
  return isRefusal(error) || ['photo_unreadable', 'record_missing', 'request_too_large'].includes(getErrorCode(error));
}

/** Tries every outstanding receipt before it rethrows a transient failure. Returns whether any was tried. */
export async function uploadReceipts(context: AccountContext, documentService: DocumentService): Promise<boolean> {
  const uploads = (await context.database.read(listOutstandingUploads)).filter((upload) => upload.errorCode === null);
  const transientErrors: unknown[] = [];
  for (const upload of uploads) {
    try {
      const file = await documentService.findFile(upload);
      if (!file) throw new AppError('record_missing');
      await uploadReceipt(context, upload.requestId, file);
    } catch (error) {
      if (needsAttention(error))
        await context.database.write((db) => markUploadFailed(db, upload.requestId, getErrorCode(error)));
      else transientErrors.push(error);
    }
  }
  if (transientErrors.length > 0) throw transientErrors[0];
  return uploads.length > 0;
}
