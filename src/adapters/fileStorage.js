import { Directory, File, Paths } from 'expo-file-system';

/** In the document directory, which the system never clears to free up storage. */
function getDirectory() {
  const directory = new Directory(Paths.document, 'storage');
  directory.create({ idempotent: true });
  return directory;
}

const getFile = (key) => new File(getDirectory(), key);

async function getItem(key) {
  const file = getFile(key);
  return file.exists ? file.text() : null;
}

/** The part of AsyncStorage's API that the app uses, with one file per key. */
export const fileStorage = {
  getItem,

  async setItem(key, value) {
    getFile(key).write(value);
  },

  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },

  async getAllKeys() {
    const files = getDirectory().list();
    return files.map((file) => file.name);
  },

  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
};
