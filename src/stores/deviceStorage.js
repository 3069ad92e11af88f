import { StorageError } from '../api/errors';
import { FORMAT_VERSION, migrateStoredValue } from './migrations';

/** Parsing blocks the thread, so taps are handled between batches of this many values. */
const READ_BATCH_SIZE = 10;

/** Release 1.0 wrapped the cart and the preferences as `{version, state}`. */
function parseEnvelope(text) {
  const envelope = JSON.parse(text);
  return 'state' in envelope
    ? { formatVersion: envelope.version, value: envelope.state }
    : envelope;
}

/**
 * Stores JSON values in `keyValueStorage`, each wrapped as `{formatVersion, value}`. An older value
 * is migrated each time it is read, so an upgrade writes nothing and cannot be interrupted.
 */
export function createDeviceStorage({ keyValueStorage, crashReporter }) {
  /** A corrupt value, or one of a newer format version, reads as null and stays in storage. */
  function parseValue(key, text) {
    if (text == null) return null;
    try {
      const { formatVersion, value } = parseEnvelope(text);
      return formatVersion <= FORMAT_VERSION
        ? migrateStoredValue({ key, value, formatVersion })
        : null;
    } catch {
      // The parser's own message quotes the text, which may hold a customer's name.
      crashReporter.captureError(new Error(`Stored value of key=${key} is corrupt`));
      return null;
    }
  }

  async function readValue(key) {
    return parseValue(key, await keyValueStorage.getItem(key));
  }

  async function listKeys(prefix) {
    return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** Returns `[key, value]` for each of `keys`. */
  async function readValuesByKeys(keys) {
    const values = [];
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      const pairs = await keyValueStorage.multiGet(keys.slice(index, index + READ_BATCH_SIZE));
      values.push(...pairs.map(([key, text]) => [key, parseValue(key, text)]));
    }
    return values;
  }

  /** Returns `[key, value]` for each key that starts with `prefix`. */
  async function readValues(prefix) {
    return readValuesByKeys(await listKeys(prefix));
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

  return {
    listKeys,
    readValue,
    readValues,
    readValuesByKeys,
    writeValue,
    removeValue,
    removeValues,
  };
}
