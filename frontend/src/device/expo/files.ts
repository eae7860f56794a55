import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../files';

const TEMPORARY_DIRECTORY_NAME = 'outgoing';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function getTemporaryFile(fileName: string): File {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, fileName);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

export const expoFiles: FileStore = {
  async storeFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
    return destination.uri;
  },

  async findStoredUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async listStoredFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  deleteStoredFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
  deleteStoredDirectory: async (directoryPath) => deleteIfPresent(new Directory(Paths.document, directoryPath)),
  getSizeBytes: async (uri) => new File(uri).size,

  async readBytes(uri, maxBytes) {
    const file = new File(uri);
    if (maxBytes === undefined || file.size <= maxBytes) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(maxBytes);
    } finally {
      handle.close();
    }
  },

  // React Native's FormData streams this object from disk, although its type says Blob.
  createUploadPart: async ({ uri, name, mime }) => ({ uri, name, type: mime }) as unknown as Blob,

  async createTemporaryFile(fileName) {
    const file = getTemporaryFile(fileName);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: (bytes) => handle.writeBytes(bytes),
      close() {
        handle.close();
        return file.uri;
      },
    };
  },

  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),
  clearTemporaryFiles: async () => deleteIfPresent(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME)),
};
