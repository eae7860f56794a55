import { DOCUMENT_MIME_TYPES } from '@hubmile/core/records/document';
import { isStorableText } from '@hubmile/core/records/fields';
import { detectDocumentMimeType, SIGNATURE_BYTE_COUNT } from '@hubmile/core/records/fileSignature';
import { MAX_FILE_BYTES, MAX_NAME_LENGTH } from '@hubmile/core/records/limits';
import { difference } from 'es-toolkit';
import { postDocumentImport } from '../../api/documentsApi';
import { editorDraftValue } from '../../db/accountValues';
import {
  deleteLocalFileRow,
  hasLocalFile,
  listFilesOfDeletedDocuments,
  listLocalFileNames,
  type Attachment,
} from '../../db/repositories/documentRepository';
import type { FileReference } from '../../device/files';
import type { PickedFile } from '../../device/pickers';
import type { Unsubscribe } from '../../device/system';
import { AppError } from '../../utils/appError';
import type { AccountContext } from '../account/accountContext';
import { runBestEffort } from '../failures';
import { buildSafeFileName, FILE_EXTENSIONS } from './fileNames';
import { shrinkPhoto } from './photos';

export type DocumentService = ReturnType<typeof createDocumentService>;

/** A file is staged (moved into the account's directory) before its row is saved, so a row never lacks its file. */
export function createDocumentService({ device, database, directoryPath, send }: AccountContext) {
  const { files } = device;
  const getPath = (fileName: string) => `${directoryPath}/${fileName}`;

  async function stageFile({ uri, name }: PickedFile, role: Attachment['role']): Promise<Attachment> {
    const sizeBytes = await files.getSizeBytes(uri);
    const mime = detectDocumentMimeType(await files.readBytes(uri, SIGNATURE_BYTE_COUNT));
    if (sizeBytes > MAX_FILE_BYTES || !mime) {
      await files.deleteTemporaryFile(uri);
      throw new AppError(sizeBytes > MAX_FILE_BYTES ? 'file_too_large' : 'file_type_unsupported');
    }

    const id = device.createUuid();
    const fileName = `${id}.${FILE_EXTENSIONS[mime]}`;
    await files.storeFile(uri, getPath(fileName));
    const displayName = [...name.slice(0, MAX_NAME_LENGTH)].filter(isStorableText).join('').trim();
    return { id, role, mime, name: displayName || fileName, sizeBytes, fileName };
  }

  /** `null` when the file is not on this device. */
  async function findFile({
    fileName,
    name,
    mime,
  }: Pick<Attachment, 'fileName' | 'name' | 'mime'>): Promise<FileReference | null> {
    const uri = fileName && (await files.findStoredUri(getPath(fileName)));
    return uri ? { uri, name: buildSafeFileName(name, mime), mime } : null;
  }

  async function deleteFilesOfDeletedDocuments(): Promise<void> {
    for (const { documentId, fileName } of await database.read(listFilesOfDeletedDocuments)) {
      await files.deleteStoredFile(getPath(fileName));
      await database.write((db) => deleteLocalFileRow(db, documentId));
    }
  }

  /** Deletes files that were staged by a process that died before saving or discarding them. */
  async function deleteAbandonedFiles(): Promise<void> {
    // Listed first, so that a file staged during this pass is not a candidate.
    const storedNames = await files.listStoredFiles(directoryPath);
    const referencedNames = await database.read(async (db) => {
      const draftAttachments = (await editorDraftValue.read(db))?.values.attachments ?? [];
      return [
        ...(await listLocalFileNames(db)),
        ...draftAttachments.flatMap((attachment) => attachment.fileName ?? []),
      ];
    });
    for (const fileName of difference(storedNames, referencedNames)) await files.deleteStoredFile(getPath(fileName));
  }

  return {
    stageFile,
    findFile,

    async pickAndStageFile(): Promise<Attachment | null> {
      const pickedFile = await device.filePicker.pickFile(DOCUMENT_MIME_TYPES);
      return pickedFile && stageFile(pickedFile, 'attachment');
    },

    async stageReceiptPhoto(photoUri: string, name: string): Promise<Attachment> {
      const uri = await shrinkPhoto(device, photoUri).finally(() => files.deleteTemporaryFile(photoUri));
      return stageFile({ uri, name }, 'receipt');
    },

    /** Deletes a staged file. A file whose document was saved is left alone. */
    async discardIfUnsaved({ id, fileName }: Attachment): Promise<void> {
      if (fileName && !(await database.read((db) => hasLocalFile(db, id))))
        await files.deleteStoredFile(getPath(fileName));
    },

    async sendForProcessing(attachment: Attachment): Promise<void> {
      const file = await findFile(attachment);
      if (!file) throw new AppError('record_missing');
      await postDocumentImport(send, await files.createUploadPart(file));
    },

    startCleanup(): Unsubscribe {
      void runBestEffort(device, deleteAbandonedFiles().then(deleteFilesOfDeletedDocuments));
      return database.onCommit((changedTables) => {
        if (changedTables.has('documents')) void runBestEffort(device, deleteFilesOfDeletedDocuments());
      });
    },
  };
}
