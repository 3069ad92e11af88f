import { useRuntime } from './runtime';
import { useStore } from './useStore';

export function usePreferences(selector) {
  return useStore(useRuntime().preferencesStore, selector);
}
