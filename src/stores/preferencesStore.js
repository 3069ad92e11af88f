import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useRuntime } from '../runtime/RuntimeContext';

const FORMAT_VERSION = 1;

/** Settings of this device, which outlive a session. `persist.rehydrate()` loads them. */
export function createPreferencesStore(keyValueStorage) {
  return createStore(
    persist(
      (set) => ({
        language: 'system',
        appearance: 'system',
        printer: null,
        printAfterSale: false,
        setLanguage: (language) => set({ language }),
        setAppearance: (appearance) => set({ appearance }),
        setPrinter: (printer) => set({ printer }),
        setPrintAfterSale: (printAfterSale) => set({ printAfterSale }),
      }),
      {
        name: 'preferences',
        version: FORMAT_VERSION,
        storage: createJSONStorage(() => keyValueStorage),
        skipHydration: true,
      },
    ),
  );
}

export function usePreferences(selector) {
  return useStore(useRuntime().preferencesStore, selector);
}
