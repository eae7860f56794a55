export type PhotoSource = 'camera' | 'gallery';

export interface Photos {
  requestCameraPermission(): Promise<boolean>;
  /** Returns a URI in the cache, or `null` when the user cancels. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
  /** The photo that was taken while Android had killed the app. */
  getPendingPhoto(): Promise<string | null>;
  /** Writes a JPEG copy without EXIF data to the cache, and returns its URI. */
  encodeJpeg(uri: string, maxEdgePx: number): Promise<string>;
}

export interface PickedFile {
  uri: string;
  /** Untrusted: never use it as a path. */
  name: string;
}

export interface FilePicker {
  pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null>;
}
