import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../../utils/appError';
import type { Photos, PhotoSource } from '../pickers';
import { allowOneAtATime } from './exclusiveDialog';

const JPEG_QUALITY = 0.75;

async function pickPhoto(source: PhotoSource): Promise<string | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: ['images'] });
  return assets?.[0]?.uri ?? null;
}

export const expoPhotos: Photos = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  // When Android destroys the activity behind the camera, the pick never settles and the library refuses all later ones.
  pickPhoto: allowOneAtATime(pickPhoto, () => {
    throw new AppError('picker_busy');
  }),

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },

  async encodeJpeg(uri, maxEdgePx) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxEdgePx)
      context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
    const image = await context.renderAsync();
    try {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // A decoded photo holds tens of megabytes that the garbage collector does not see.
      for (const nativeObject of [image, original, context]) nativeObject.release();
    }
  },
};
