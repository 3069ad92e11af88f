import { useRuntime } from './runtime';
import { useStore } from './useStore';

/** Returns a collection, or `business`, with the device's unsynced changes applied. */
export function useLocalRecords(name) {
  return useStore(useRuntime().localRecordsStore, (state) => state[name]);
}

/** Returns false until the first pull after sign-in has finished. */
export const useHasRecords = () => useLocalRecords('hasRecords');
