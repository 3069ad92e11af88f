import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from './taskQueue';

const ENTRY_KEY_PREFIX = 'klimis.outbox.';
const MERGE_NOTICE_KEY = 'klimis.mergeNotice';

/** Returns `entry` with every reference to its shift replaced by `shiftId`. */
function moveEntryToShift(entry, shiftId) {
  const replaceShiftId = (fields) => ('shiftId' in fields ? { ...fields, shiftId } : fields);
  return {
    ...entry,
    shiftId,
    payload: replaceShiftId(entry.payload),
    record: replaceShiftId(entry.record),
  };
}

/**
 * The outbox of every user of this device, in creation order, with one storage key per entry.
 * Changes run one at a time, and a new entry reaches the state only after it is stored.
 */
export function createOutboxStore(storage) {
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => {
    async function addEntry(newEntry, isDuplicate) {
      const { entries, mergedShiftIds } = get();
      // A screen can still hold the id of a shift that was merged a moment ago.
      const mergedShiftId = mergedShiftIds[newEntry.shiftId];
      const entry = {
        ...(mergedShiftId ? moveEntryToShift(newEntry, mergedShiftId) : newEntry),
        sequence: (entries[entries.length - 1]?.sequence ?? 0) + 1,
      };
      const duplicate = entries.find(
        (other) =>
          other.id === entry.id || (other.type === entry.type && isDuplicate?.(entry, other)),
      );
      if (duplicate) return duplicate;
      await storage.writeValue(ENTRY_KEY_PREFIX + entry.id, entry);
      set({ entries: [...entries, entry] });
      return entry;
    }

    /**
     * A failed write is ignored, so that a full storage cannot keep sales from the server. After a
     * restart the entry is sent again, which is harmless.
     */
    async function updateEntry(entryId, changes) {
      const entry = get().entries.find(({ id }) => id === entryId);
      if (!entry) return;
      const changedEntry = { ...entry, ...changes };
      await Promise.allSettled([storage.writeValue(ENTRY_KEY_PREFIX + entryId, changedEntry)]);
      set({ entries: get().entries.map((other) => (other === entry ? changedEntry : other)) });
    }

    async function prependEntry(earlierEntry) {
      const { entries } = get();
      if (entries.some(({ id }) => id === earlierEntry.id)) return;
      const entry = { ...earlierEntry, sequence: (entries[0]?.sequence ?? 1) - 1 };
      await storage.writeValue(ENTRY_KEY_PREFIX + entry.id, entry);
      set({ entries: [entry, ...entries] });
    }

    async function removeEntries(entryIds) {
      for (const entryId of entryIds) await storage.removeValue(ENTRY_KEY_PREFIX + entryId);
      const removedIds = new Set(entryIds);
      set({ entries: get().entries.filter(({ id }) => !removedIds.has(id)) });
    }

    /** `openEntry` is stored last, so an interrupted merge is repeated by the next sync run. */
    async function mergeShift(openEntry, { shiftId, openingCash }) {
      const movedEntries = get()
        .entries.filter((entry) => entry.shiftId === openEntry.id && entry.id !== openEntry.id)
        .map((entry) => moveEntryToShift(entry, shiftId));
      const record = { ...openEntry.record, id: shiftId, openingCash };
      const changedEntries = [...movedEntries, { ...openEntry, shiftId, record, status: 'synced' }];
      const mergeNotice = {
        staffId: openEntry.staffId,
        openingCash,
        enteredOpeningCash: openEntry.payload.openingCash,
      };

      await storage.writeValue(MERGE_NOTICE_KEY, mergeNotice);
      for (const entry of changedEntries)
        await storage.writeValue(ENTRY_KEY_PREFIX + entry.id, entry);
      const changedById = new Map(changedEntries.map((entry) => [entry.id, entry]));
      set({
        entries: get().entries.map((entry) => changedById.get(entry.id) ?? entry),
        mergedShiftIds: { ...get().mergedShiftIds, [openEntry.id]: shiftId },
        mergeNotice,
      });
    }

    return {
      entries: [],
      /** Maps the id of a shift opened on this device to the server's shift that replaced it. */
      mergedShiftIds: {},
      mergeNotice: null,
      /** Stored entries that could not be parsed. They stay in storage and are never sent. */
      corruptEntryCount: 0,

      async load() {
        const pairs = await storage.readValues(ENTRY_KEY_PREFIX);
        const entries = pairs.map(([, entry]) => entry).filter(Boolean);
        entries.sort((first, second) => first.sequence - second.sequence);
        set({
          entries,
          corruptEntryCount: pairs.length - entries.length,
          mergeNotice: await storage.readValue(MERGE_NOTICE_KEY),
        });
      },

      /** Resolves with the stored entry, which is an earlier one if `entry` repeats it. */
      addEntry: (entry, isDuplicate) => enqueueTask(() => addEntry(entry, isDuplicate)),
      prependEntry: (entry) => enqueueTask(() => prependEntry(entry)),
      updateEntry: (entryId, changes) => enqueueTask(() => updateEntry(entryId, changes)),
      failEntry: (entryId, { code, message }) =>
        get().updateEntry(entryId, { status: 'failed', error: { code, message } }),
      removeEntries: (entryIds) => enqueueTask(() => removeEntries(entryIds)),
      mergeShift: (openEntry, openShift) => enqueueTask(() => mergeShift(openEntry, openShift)),

      dismissCorruptionNotice: () => set({ corruptEntryCount: 0 }),

      async dismissMergeNotice() {
        set({ mergeNotice: null });
        await storage.removeValue(MERGE_NOTICE_KEY);
      },
    };
  });
}
