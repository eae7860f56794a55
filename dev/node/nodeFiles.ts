import { appendFileSync, existsSync, openAsBlob } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from '../../frontend/src/device/files';

/** URIs are plain paths. `directories` is read on each call, so a caller can move them. */
export function createNodeFiles(directories: { documents: string; cache: string }): FileStore {
  const resolvePath = (path: string) => join(directories.documents, path);
  const deletePath = (path: string) => rm(path, { recursive: true, force: true });

  return {
    async storeFile(sourceUri, path) {
      await mkdir(dirname(resolvePath(path)), { recursive: true });
      await rename(sourceUri, resolvePath(path));
      return resolvePath(path);
    },
    findStoredUri: async (path) => (existsSync(resolvePath(path)) ? resolvePath(path) : null),
    listStoredFiles: async (path) => (existsSync(resolvePath(path)) ? readdir(resolvePath(path)) : []),
    deleteStoredFile: (path) => deletePath(resolvePath(path)),
    deleteStoredDirectory: (path) => deletePath(resolvePath(path)),
    getSizeBytes: async (uri) => (await stat(uri)).size,
    readBytes: async (uri, maxBytes) => (await readFile(uri)).subarray(0, maxBytes),
    createUploadPart: ({ uri, mime }) => openAsBlob(uri, { type: mime }),

    async createTemporaryFile(fileName) {
      const path = join(directories.cache, fileName);
      await mkdir(directories.cache, { recursive: true });
      await writeFile(path, '');
      return { write: (bytes) => appendFileSync(path, bytes), close: () => path };
    },
    deleteTemporaryFile: deletePath,
    clearTemporaryFiles: () => deletePath(directories.cache),
  };
}
