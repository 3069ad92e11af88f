import { getRecordKey } from '../stores/collections';

const indexes = new WeakMap();

function getIndex(collection, records) {
  if (!indexes.has(records)) {
    const pairs = records.map((record) => [getRecordKey(collection, record), record]);
    indexes.set(records, new Map(pairs));
  }
  return indexes.get(records);
}

/**
 * Collects changes on top of `snapshot`, which it never modifies. `changes[collection][key]` is the
 * changed record, or null if it was deleted. For `key`, see `getRecordKey`.
 */
export function createRecordEditor(snapshot) {
  const changes = {};

  function setChange(collection, key, record) {
    changes[collection] ??= {};
    changes[collection][key] = record;
  }

  function findRecord(collection, key) {
    const changedRecord = changes[collection]?.[key];
    if (changedRecord !== undefined) return changedRecord;
    return getIndex(collection, snapshot[collection]).get(key) ?? null;
  }

  return {
    changes,
    findRecord,
    putRecord: (collection, record) =>
      setChange(collection, getRecordKey(collection, record), record),
    deleteRecord: (collection, key) => setChange(collection, key, null),

    /** Does nothing if the record is not on the device. */
    updateRecord(collection, key, getNextRecord) {
      const record = findRecord(collection, key);
      if (record) setChange(collection, key, getNextRecord(record));
    },

    setBusiness(business) {
      changes.business = business;
    },
  };
}

/**
 * Returns the `records` argument of `applyEntry`. A user sees only the records that their own
 * entries insert, failed ones included, and those of a shared shift. A failed entry updates no record.
 */
export function createEntryEditor(editor, { status, isOwnEntry }) {
  return {
    findRecord: editor.findRecord,

    /** Keeps a pulled record with the same key, which also reflects later changes. */
    insertRecord(collection, record) {
      const isVisible = isOwnEntry || editor.findRecord('shifts', record.shiftId)?.isShared;
      if (!isVisible || editor.findRecord(collection, getRecordKey(collection, record))) return;
      editor.putRecord(collection, { ...record, syncStatus: status });
    },

    updateRecord(collection, key, getNextRecord) {
      if (status !== 'failed') editor.updateRecord(collection, key, getNextRecord);
    },
  };
}

/** Returns `records` with an editor's `changes[collection]`. New records come last. */
export function mergeChanges(collection, records, changedRecords) {
  if (!changedRecords) return records;
  const merged = new Map(getIndex(collection, records));
  Object.entries(changedRecords).forEach(([key, record]) => merged.set(key, record));
  return [...merged.values()].filter(Boolean);
}
