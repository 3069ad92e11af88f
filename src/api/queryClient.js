import { QueryClient } from '@tanstack/react-query';

/**
 * Requests are neither paused offline nor retried, so a screen shows the error and its Retry
 * button instead of an endless skeleton, and a mutation never fires later by itself.
 */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
