import { DeviceError } from '../../src/adapters/DeviceError';

/** Resolves the picker with a PNG file that holds `nextContent`. */
export class FakePicturePicker {
  /** Null for a cancelled picker. */
  nextContent = null;
  isUnreadable = false;

  async pickPicture() {
    if (this.isUnreadable) throw new DeviceError('picture_unreadable');
    if (this.nextContent === null) return null;
    return {
      uri: `file:///cache/${this.nextContent}.png`,
      formDataPart: new File([this.nextContent], 'picture.png', { type: 'image/png' }),
    };
  }
}
