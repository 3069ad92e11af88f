import { useContext } from 'react';

import { RuntimeContext } from '../runtime/RuntimeContext';

/** @returns {ReturnType<typeof import('../runtime/createRuntime').createRuntime>} */
export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useAdapters() {
  return useRuntime().adapters;
}

export function useApiClient() {
  return useRuntime().apiClient;
}

export function useClock() {
  return useRuntime().clock;
}
