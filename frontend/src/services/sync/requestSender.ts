import type { ReimbursementRequest } from '@hubmile/core/records/request';
import { isRefusal } from '../../api/httpClient';
import { postReceipt, postRequest } from '../../api/requestsApi';
import { listAttachments, selectReceipt, type Attachment } from '../../db/repositories/documentRepository';
import {
  listRequestsAwaitingReceipt,
  listSendableOutboxEntries,
  markOutboxEntryRefused,
} from '../../db/repositories/requestRepository';
import type { AccountContext } from '../account/accountContext';
import { getErrorCode } from '../failures';
import type { DocumentService } from '../files/documentService';
import { shrinkPhoto } from '../files/photos';

/** Sends the second and third steps of a reimbursement request. Both are idempotent, and driven by stored rows. */
export function createRequestSender({ device, database, send }: AccountContext, documents: DocumentService) {
  // Retried only at the next launch, because each attempt would upload the whole file.
  const failedUploadIds = new Set<string>();

  async function findReceipt(expenseId: string): Promise<Attachment | undefined> {
    return selectReceipt(await database.read((db) => listAttachments(db, [expenseId])));
  }

  /** Whichever of the driver's devices holds the file uploads it. */
  async function uploadReceipt({ id, expenseId }: ReimbursementRequest): Promise<boolean> {
    const receipt = await findReceipt(expenseId);
    const file = receipt && (await documents.findFile(receipt));
    if (!file) return false;

    // An imported image may be large and carry an EXIF position, so every image is encoded again.
    const isImage = file.mime !== 'application/pdf';
    const upload = isImage
      ? { uri: await shrinkPhoto(device, file.uri), name: 'receipt.jpg', mime: 'image/jpeg' }
      : { ...file, name: 'receipt.pdf' };
    try {
      await postReceipt(send, id, await device.files.createUploadPart(upload));
      return true;
    } finally {
      if (isImage) await device.files.deleteTemporaryFile(upload.uri);
    }
  }

  return {
    /** Returns whether anything was sent. */
    async submitRequests(): Promise<boolean> {
      const sendableEntries = await database.read(listSendableOutboxEntries);
      for (const { entry, writeId } of sendableEntries) {
        const { id, expenseId, fleetId } = entry;
        try {
          await postRequest(send, {
            id,
            expenseId,
            fleetId,
            writeId,
            hasReceipt: (await findReceipt(expenseId)) !== undefined,
          });
        } catch (error) {
          if (!isRefusal(error)) throw error;
          await database.write((db) => markOutboxEntryRefused(db, id, error.code));
        }
      }
      return sendableEntries.length > 0;
    },

    /** Returns whether anything was sent. */
    async uploadReceipts(): Promise<boolean> {
      let hasUploaded = false;
      for (const request of await database.read(listRequestsAwaitingReceipt)) {
        try {
          if (!failedUploadIds.has(request.id) && (await uploadReceipt(request))) hasUploaded = true;
        } catch (error) {
          if (!isRefusal(error) && getErrorCode(error) !== 'photo_unreadable') throw error;
          failedUploadIds.add(request.id);
        }
      }
      return hasUploaded;
    },
  };
}
