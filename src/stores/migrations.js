/**
 * By format version, the steps that convert a stored value from the version before. A step applies
 * to the keys that start with its `keyPrefix`, in the order listed. Never edit a released version.
 */
const MIGRATIONS = {
  2: [{ keyPrefix: 'cart', migrateValue: ({ cart }) => cart }],
};

export const FORMAT_VERSION = Math.max(...Object.keys(MIGRATIONS).map(Number));

/** Converts `value`, stored under `key` in `formatVersion`, to the latest version in `migrations`. */
export function migrateStoredValue({ key, value, formatVersion }, migrations = MIGRATIONS) {
  return Object.entries(migrations)
    .filter(([version]) => Number(version) > formatVersion)
    .flatMap(([, steps]) => steps)
    .filter(({ keyPrefix }) => key.startsWith(keyPrefix))
    .reduce((migratedValue, { migrateValue }) => migrateValue(migratedValue), value);
}
