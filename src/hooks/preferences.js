import { useStore } from 'zustand';

import { useRuntime } from './runtime';

export function usePreferences(selector) {
  return useStore(useRuntime().preferencesStore, selector);
}
