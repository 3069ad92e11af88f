import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { DeviceError } from './DeviceError';

/** JPEG would turn their transparent background black, and with it a logo or a QR code. */
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];
const JPEG_QUALITY = 0.9;

async function downscaleImage(uri, maxSidePx) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  if (Math.max(image.width, image.height) <= maxSidePx) return image;
  const size = image.width > image.height ? { width: maxSidePx } : { height: maxSidePx };
  return context.resize(size).renderAsync();
}

async function convertAsset(asset, maxSidePx) {
  const format = TRANSPARENT_MIME_TYPES.includes(asset.mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await downscaleImage(asset.uri, maxSidePx);
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri, formDataPart: { uri, name: `picture.${format}`, type: `image/${format}` } };
}

export const picturePicker = {
  /**
   * Opens the system's photo picker, which needs no permission. Returns the choice as a JPEG or PNG
   * within `maxSidePx`, or null when the user cancels. `formDataPart` is for `FormData.append`.
   * Rejects with DeviceError `picture_unreadable`.
   */
  async pickPicture({ maxSidePx }) {
    try {
      const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
      return canceled ? null : await convertAsset(assets[0], maxSidePx);
    } catch (error) {
      throw new DeviceError('picture_unreadable', { cause: error });
    }
  },
};
