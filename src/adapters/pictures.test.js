import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pictureFiles } from './pictureFiles';
import { picturePicker } from './picturePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

describe('picturePicker', () => {
  const pickPicture = () => picturePicker.pickPicture({ maxSidePx: 800 });

  /** Makes the system picker return such an image. Returns the manipulator's context. */
  function offerImage({ mimeType = 'image/jpeg', width = 400, height = 300 }) {
    const assets = [{ uri: 'file:///cache/original', mimeType }];
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
    const saveAsync = async ({ format }) => ({ uri: `file:///cache/converted.${format}` });
    const context = {
      resize: jest.fn(() => context),
      renderAsync: async () => ({ width, height, saveAsync }),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return context;
  }

  test.each([
    ['image/heic', 'jpeg'],
    ['image/png', 'png'],
  ])('uploads %s as %s', async (mimeType, format) => {
    offerImage({ mimeType });

    expect((await pickPicture()).formDataPart).toEqual({
      uri: `file:///cache/converted.${format}`,
      name: `picture.${format}`,
      type: `image/${format}`,
    });
  });

  test.each([
    [{ width: 4000, height: 3000 }, [[{ width: 800 }]]],
    [{ width: 3000, height: 4000 }, [[{ height: 800 }]]],
    [{ width: 800, height: 600 }, []],
  ])('limits the longer side of %j', async (size, expectedCalls) => {
    const context = offerImage(size);

    await pickPicture();

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('returns null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPicture()).toBeNull();
  });

  test('rejects an image that cannot be decoded with its code', async () => {
    offerImage({}).renderAsync = () => Promise.reject(new Error('Could not load the image'));

    await expect(pickPicture()).rejects.toMatchObject({ code: 'picture_unreadable' });
  });
});

describe('pictureFiles', () => {
  const PICTURE = { bytes: new Uint8Array([1, 2, 3]), mimeType: 'image/png' };

  afterEach(() => {
    jest.restoreAllMocks();
    new Directory(Paths.document, 'pictures').delete();
  });

  test('lists a written picture in the document directory', async () => {
    await pictureFiles.writePicture('logo', PICTURE);

    const { uri } = new File(Paths.document, 'pictures', 'logo.png');
    expect(await pictureFiles.listUris()).toEqual({ logo: uri });
  });

  test('does not list a picture whose write was interrupted', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function writePart(bytes) {
      write.call(this, bytes.slice(0, 1));
      throw new Error('No space left on device');
    });

    await expect(pictureFiles.writePicture('logo', PICTURE)).rejects.toThrow('No space');

    expect(await pictureFiles.listUris()).toEqual({});
  });

  test('does not list a deleted picture', async () => {
    await pictureFiles.deletePicture(await pictureFiles.writePicture('logo', PICTURE));

    expect(await pictureFiles.listUris()).toEqual({});
  });

  test('reads a picture as a data URI of its media type', async () => {
    const uri = await pictureFiles.writePicture('logo', PICTURE);

    expect(await pictureFiles.readDataUri(uri)).toBe('data:image/png;base64,AQID');
  });
});
