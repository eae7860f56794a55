import { uploadFile, type SendRequest } from './httpClient';

export async function postDocumentImport(send: SendRequest, filePart: Blob): Promise<void> {
  await uploadFile(send, '/documents/import', filePart);
}
