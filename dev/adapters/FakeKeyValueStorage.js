/** Android's AsyncStorage cannot read back a value that exceeds its 2 MB cursor window. */
const DEFAULT_MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/** In-memory storage with AsyncStorage's API. It also stands in for the other two storages. */
export class FakeKeyValueStorage {
  values = new Map();
  failsWrites = false;
  maxValueLength = DEFAULT_MAX_VALUE_LENGTH;

  async getItem(key) {
    return this.values.get(key) ?? null;
  }

  setItem(key, value) {
    return this.multiSet([[key, value]]);
  }

  removeItem(key) {
    return this.multiRemove([key]);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys) {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(entries) {
    entries.forEach(([key, value]) => this.assertWritable(key, value));
    entries.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys) {
    keys.forEach((key) => this.values.delete(key));
  }

  assertWritable(key, value) {
    if (this.failsWrites) {
      throw new Error(`Cannot write key=${key}: failsWrites is set`);
    }
    if (value.length > this.maxValueLength) {
      throw new Error(
        `Cannot write key=${key}: length=${value.length} exceeds maxValueLength=${this.maxValueLength}`,
      );
    }
  }
}
