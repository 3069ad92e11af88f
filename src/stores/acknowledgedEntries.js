import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

const KEY_PREFIX = 'klimis.acknowledged.';
const RETENTION_MS = 7 * millisecondsInDay;

const getKey = ({ acknowledgedAt, id }) => `${KEY_PREFIX}${acknowledgedAt}.${id}`;
const parseKeyTime = (key) => Number.parseInt(key.slice(KEY_PREFIX.length), 10);

/**
 * The entries that the server has stored, kept in case a restore loses them. They stay out of
 * memory. `acknowledgedAt` is a server time, in milliseconds, by which the server had the entry.
 */
export function createAcknowledgedEntries(storage) {
  let prunedAt = 0;

  return {
    addEntry: (entry) => storage.writeValue(getKey(entry), entry),
    removeEntry: (entry) => storage.removeValue(getKey(entry)),

    /** Returns every user's entries, in the order in which the server stored them. */
    async listEntries() {
      const pairs = await storage.readValues(KEY_PREFIX);
      return pairs
        .flatMap(([, entry]) => entry ?? [])
        .sort(
          (first, second) =>
            first.acknowledgedAt - second.acknowledgedAt || first.sequence - second.sequence,
        );
    },

    async removeExpiredEntries(now) {
      if (now - prunedAt < millisecondsInHour) return;
      for (const key of await storage.listKeys(KEY_PREFIX)) {
        if (now - parseKeyTime(key) > RETENTION_MS) await storage.removeValue(key);
      }
      prunedAt = now;
    },
  };
}
