import { del, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../frontend/src/device/files';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function listPaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Stored files are blobs in IndexedDB. Temporary files are object URLs, which end with the page. */
export const browserFiles: FileStore = {
  async storeFile(sourceUri, path) {
    await set(path, await fetchBlob(sourceUri));
    return sourceUri;
  },

  async findStoredUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  listStoredFiles: async (directoryPath) =>
    (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1)),
  deleteStoredFile: (path) => del(path),
  deleteStoredDirectory: async (directoryPath) => delMany(await listPaths(directoryPath)),
  getSizeBytes: async (uri) => (await fetchBlob(uri)).size,
  readBytes: async (uri, maxBytes) => new Uint8Array(await (await fetchBlob(uri)).slice(0, maxBytes).arrayBuffer()),
  createUploadPart: async ({ uri, name, mime }) => new File([await fetchBlob(uri)], name, { type: mime }),

  async createTemporaryFile() {
    const parts: Blob[] = [];
    return {
      write: (bytes) => void parts.push(new Blob([bytes.slice()])),
      close: () => URL.createObjectURL(new Blob(parts)),
    };
  },

  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  clearTemporaryFiles: () => Promise.resolve(),
};
