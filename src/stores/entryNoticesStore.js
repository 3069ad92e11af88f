import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'klimis.entryNotices';

/**
 * What became of the entries that create no review, kept until the user dismisses it. A notice is
 * `{id, businessId, staffId, message}`, and one whose `staffId` is null is for every user.
 */
export function createEntryNoticesStore(storage) {
  return createStore((set, get) => {
    /** A failed write is ignored, so that a full storage cannot stop a sync run. */
    async function saveNotices(notices) {
      set({ notices });
      await Promise.allSettled([storage.writeValue(STORAGE_KEY, notices)]);
    }

    const listOtherNotices = (ids) => get().notices.filter(({ id }) => !ids.includes(id));

    return {
      notices: [],
      load: async () => set({ notices: (await storage.readValue(STORAGE_KEY)) ?? [] }),
      addNotice: (notice) => saveNotices([...listOtherNotices([notice.id]), notice]),
      dismissNotices: (ids) => saveNotices(listOtherNotices(ids)),
    };
  });
}
