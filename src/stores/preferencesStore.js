import { createStore } from 'zustand/vanilla';

const PREFERENCES_KEY = 'preferences';

const DEFAULT_PREFERENCES = {
  language: 'system',
  appearance: 'system',
  printer: null,
  printAfterSale: false,
};

/** Settings of this device, which outlive a session. A new one needs a default, but no migration. */
export function createPreferencesStore(storage) {
  let preferences = DEFAULT_PREFERENCES;

  return createStore((set) => {
    function applyChanges(changes) {
      preferences = { ...preferences, ...changes };
      set(preferences);
    }

    function saveChanges(changes) {
      applyChanges(changes);
      return storage.writeValue(PREFERENCES_KEY, preferences);
    }

    return {
      ...preferences,
      /** A failed read leaves the defaults. */
      load: async () => applyChanges(await storage.readValue(PREFERENCES_KEY).catch(() => null)),
      setLanguage: (language) => saveChanges({ language }),
      setAppearance: (appearance) => saveChanges({ appearance }),
      setPrinter: (printer) => saveChanges({ printer }),
      setPrintAfterSale: (printAfterSale) => saveChanges({ printAfterSale }),
    };
  });
}
