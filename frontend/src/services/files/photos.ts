import type { Device } from '../../device/device';
import type { PhotoSource } from '../../device/pickers';
import { AppError } from '../../utils/appError';

const MAX_PHOTO_EDGE_PX = 2000;

/** Encoding as JPEG also converts HEIC and drops the EXIF position. */
export async function shrinkPhoto(device: Device, uri: string): Promise<string> {
  try {
    return await device.photos.encodeJpeg(uri, MAX_PHOTO_EDGE_PX);
  } catch (cause) {
    throw new AppError('photo_unreadable', { cause });
  }
}

export async function pickPhoto(device: Device, source: PhotoSource): Promise<string | null> {
  if (source === 'camera' && !(await device.photos.requestCameraPermission())) throw new AppError('camera_denied');
  return device.photos.pickPhoto(source);
}
