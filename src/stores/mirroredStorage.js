/**
 * Keeps each value in two device storages. On Android, AsyncStorage deletes its whole database
 * after one failed attempt to open it, so `mirror` holds a second copy in files.
 */
export function createMirroredStorage({ primary, mirror, crashReporter }) {
  const { captureError } = crashReporter;

  async function readMirroredValues(prefix) {
    try {
      return await mirror.readValues(prefix);
    } catch (error) {
      captureError(error);
      return [];
    }
  }

  /** Also copies each value to the storage that lacks it. */
  async function readValues(prefix) {
    const primaryValues = new Map(await primary.readValues(prefix));
    const mirroredValues = new Map(await readMirroredValues(prefix));
    const pairs = [];
    for (const key of new Set([...primaryValues.keys(), ...mirroredValues.keys()])) {
      const value = primaryValues.get(key) ?? mirroredValues.get(key) ?? null;
      if (value && !primaryValues.get(key))
        await primary.writeValue(key, value).catch(captureError);
      if (value && !mirroredValues.get(key))
        await mirror.writeValue(key, value).catch(captureError);
      pairs.push([key, value]);
    }
    return pairs;
  }

  /** A value counts as stored once `primary` has it. */
  async function writeValue(key, value) {
    await primary.writeValue(key, value);
    await mirror.writeValue(key, value).catch(captureError);
  }

  async function removeValue(key) {
    await mirror.removeValue(key);
    await primary.removeValue(key);
  }

  return { readValue: primary.readValue, readValues, writeValue, removeValue };
}
