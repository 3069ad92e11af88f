import { StorageError } from '../api/errors';

const FORMAT_VERSION = 1;

/** Stores JSON values in `keyValueStorage`, each wrapped as `{formatVersion, value}`. */
export function createDeviceStorage({ keyValueStorage, crashReporter }) {
  /** A damaged value, or one of another format version, reads as null and stays in storage. */
  function parseValue(key, text) {
    if (text == null) return null;
    try {
      const { formatVersion, value } = JSON.parse(text);
      return formatVersion === FORMAT_VERSION ? value : null;
    } catch {
      // The parser's own message quotes the text, which may hold a customer's name.
      crashReporter.captureError(new Error(`Stored value of key=${key} is not valid JSON`));
      return null;
    }
  }

  async function readValue(key) {
    return parseValue(key, await keyValueStorage.getItem(key));
  }

  async function listKeys(prefix) {
    return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** Returns `[key, value]` for each key that starts with `prefix`. */
  async function readValues(prefix) {
    const keys = await listKeys(prefix);
    if (keys.length === 0) return [];
    const pairs = await keyValueStorage.multiGet(keys);
    return pairs.map(([key, text]) => [key, parseValue(key, text)]);
  }

  async function writeValue(key, value) {
    try {
      await keyValueStorage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
    } catch (error) {
      throw new StorageError(error);
    }
  }

  async function removeValue(key) {
    try {
      await keyValueStorage.removeItem(key);
    } catch (error) {
      throw new StorageError(error);
    }
  }

  async function removeValues(prefix) {
    for (const key of await listKeys(prefix)) await removeValue(key);
  }

  return { readValue, readValues, writeValue, removeValue, removeValues };
}
