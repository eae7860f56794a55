export interface FileReference {
  uri: string;
  name: string;
  mime: string;
}

export interface FileWriter {
  write(bytes: Uint8Array): void;
  /** Returns the file's URI. */
  close(): string;
}

/** A `path` is relative to the app's documents directory. A `uri` is absolute and must not be stored: iOS moves it. */
export interface FileStore {
  /** Moves a picker's output out of the cache, and returns its new URI. */
  storeFile(sourceUri: string, path: string): Promise<string>;
  findStoredUri(path: string): Promise<string | null>;
  listStoredFiles(directoryPath: string): Promise<string[]>;
  deleteStoredFile(path: string): Promise<void>;
  deleteStoredDirectory(directoryPath: string): Promise<void>;

  getSizeBytes(uri: string): Promise<number>;
  readBytes(uri: string, maxBytes?: number): Promise<Uint8Array>;
  /** The value to append to a `FormData`. */
  createUploadPart(file: FileReference): Promise<Blob>;

  createTemporaryFile(fileName: string): Promise<FileWriter>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes every file made by `createTemporaryFile`. */
  clearTemporaryFiles(): Promise<void>;
}

/** Each method also resolves when the user cancels, so a caller must never report "sent". */
export interface Sharing {
  /** Shows the file in another app. */
  openFile(file: FileReference): Promise<void>;
  shareFile(file: FileReference): Promise<void>;
  shareText(text: string): Promise<void>;
}
