import { createStore } from 'zustand/vanilla';

const RESTORES_KEY = 'klimis.restores';

/** The server's restores from a backup, for which this device has requeued its entries. */
export function createRestoresStore(storage) {
  return createStore((set, get) => {
    async function saveChanges(changes) {
      const { restoresByBusinessId, dismissedIds } = get();
      await storage.writeValue(RESTORES_KEY, { restoresByBusinessId, dismissedIds, ...changes });
      set(changes);
    }

    return {
      /** Each list is oldest first. */
      restoresByBusinessId: {},
      /** The restores whose notice an Admin has dismissed on this device. */
      dismissedIds: [],

      load: async () => set({ ...(await storage.readValue(RESTORES_KEY)) }),
      getRestores: (businessId) => get().restoresByBusinessId[businessId] ?? [],
      saveRestores: (businessId, restores) =>
        saveChanges({
          restoresByBusinessId: { ...get().restoresByBusinessId, [businessId]: restores },
        }),
      dismissRestores: (restores) =>
        saveChanges({ dismissedIds: [...get().dismissedIds, ...restores.map(({ id }) => id)] }),
    };
  });
}
