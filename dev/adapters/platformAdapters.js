import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { DateTimePicker } from '../../src/adapters/DateTimePicker';
import { files } from '../../src/adapters/files';
import { haptics } from '../../src/adapters/haptics';
import { pdf } from '../../src/adapters/pdf';
import { picturePicker } from '../../src/adapters/picturePicker';
import { sharing } from '../../src/adapters/sharing';
import { systemSettings } from '../../src/adapters/systemSettings';
import { FakeFiles } from './FakeFiles';

/** Picks through the browser's file chooser, whose `File` goes into `FormData` as it is. */
class BrowserFiles extends FakeFiles {
  async pickDocument({ mimeTypes }) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    if (canceled) return null;
    const { name, size, file } = assets[0];
    return { name, size, formDataPart: file };
  }
}

/** The real picker works in a browser, whose `FormData` takes a `Blob` and no URI. */
const browserPicturePicker = {
  async pickPicture(options) {
    const picture = await picturePicker.pickPicture(options);
    return picture && { ...picture, formDataPart: await (await fetch(picture.uri)).blob() };
  },
};

/** Returns the adapters that work on this platform and so need no fake. */
export function createPlatformAdapters(httpAdapter) {
  if (Platform.OS === 'web') {
    return { files: new BrowserFiles(httpAdapter), picturePicker: browserPicturePicker };
  }
  return { DateTimePicker, files, haptics, pdf, picturePicker, sharing, systemSettings };
}
