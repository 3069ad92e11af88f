/**
 * Records by id, stored as arrays of at most `chunkSize` under `keyPrefix` + index. A record stays
 * in its chunk, so changing it rewrites one storage value.
 */
export function createChunkedCollection({ storage, keyPrefix, chunkSize }) {
  const chunks = [];
  const dirtyChunks = new Set();
  let cachedRecords = [];

  function markChanged(chunk) {
    dirtyChunks.add(chunk);
    cachedRecords = null;
  }

  function appendChunk() {
    const chunk = new Map();
    chunks.push(chunk);
    return chunk;
  }

  return {
    /** Reads its chunks among `storedKeys`. Returns false if one of them is unreadable. */
    async load(storedKeys) {
      const pairs = await storage.readValuesByKeys(
        storedKeys.filter((key) => key.startsWith(keyPrefix)),
      );
      const loadedIds = new Set();
      for (const [key, records] of pairs) {
        const index = Number(key.slice(keyPrefix.length));
        while (chunks.length <= index) appendChunk();
        for (const record of records ?? []) {
          // A reset moves records, so one that was interrupted can leave a record in two chunks.
          if (loadedIds.has(record.id)) markChanged(chunks[index]);
          else chunks[index].set(record.id, record);
          loadedIds.add(record.id);
        }
      }
      cachedRecords = null;
      return pairs.every(([, records]) => records !== null);
    },

    /** Returns the same array until a record changes. */
    getRecords() {
      cachedRecords ??= chunks.flatMap((chunk) => [...chunk.values()]);
      return cachedRecords;
    },

    putRecord(record) {
      const chunk =
        chunks.find((candidate) => candidate.has(record.id)) ??
        chunks.find((candidate) => candidate.size < chunkSize) ??
        appendChunk();
      chunk.set(record.id, record);
      markChanged(chunk);
    },

    hasRecord: (id) => chunks.some((chunk) => chunk.has(id)),

    deleteRecord(id) {
      const chunk = chunks.find((candidate) => candidate.has(id));
      if (!chunk) return;
      chunk.delete(id);
      markChanged(chunk);
    },

    clear() {
      for (const chunk of chunks.filter(({ size }) => size > 0)) {
        chunk.clear();
        markChanged(chunk);
      }
    },

    /** Writes the changed chunks. After a failed write, the next call writes the rest. */
    async save() {
      for (const chunk of [...dirtyChunks]) {
        const key = keyPrefix + chunks.indexOf(chunk);
        if (chunk.size > 0) await storage.writeValue(key, [...chunk.values()]);
        else await storage.removeValue(key);
        dirtyChunks.delete(chunk);
      }
    },
  };
}
