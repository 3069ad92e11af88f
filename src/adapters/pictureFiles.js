import { Directory, File, Paths } from 'expo-file-system';

/** In the document directory, which the system never clears to free up storage. */
function getDirectory() {
  const directory = new Directory(Paths.document, 'pictures');
  directory.create({ idempotent: true });
  return directory;
}

/** One file per picture, named by its id and the subtype of its media type: `<id>.png`. */
export const pictureFiles = {
  /** Returns the URI of each stored picture, by id. */
  async listUris() {
    const files = getDirectory().list();
    return Object.fromEntries(files.map(({ name, uri }) => [name.split('.')[0], uri]));
  },

  /** Returns the picture's URI. The file is moved in once complete, so a crash leaves no part. */
  async writePicture(id, { bytes, mimeType }) {
    const name = `${id}.${mimeType.replace('image/', '')}`;
    const temporaryFile = new File(Paths.cache, name);
    temporaryFile.write(bytes);
    const destination = new File(getDirectory(), name);
    await temporaryFile.move(destination, { overwrite: true });
    return destination.uri;
  },

  async deletePicture(uri) {
    new File(uri).delete();
  },

  /** For HTML that becomes a PDF: on iOS, it cannot load a local file. */
  async readDataUri(uri) {
    const file = new File(uri);
    return `data:image/${file.extension.slice(1)};base64,${await file.base64()}`;
  },
};
