import { keepPreviousData, useMutation } from '@tanstack/react-query';

import { enforceIdleTimeout } from '../adapters/timers';
import { useApiQuery } from './requests';
import { useRuntime } from './runtime';

/** @typedef {import('../api/schema').components['schemas']['ReportRead']} Report */

export const TODAY_KEY = ['reports', 'today'];

const REPORT_POLL_INTERVAL_MS = 15_000;
const EXPORT_IDLE_TIMEOUT_MS = 30_000;

/**
 * Polls while `isScreenFocused`. TanStack Query pauses the interval in the background.
 * @returns {import('@tanstack/react-query').UseQueryResult<Report>}
 */
export function useReport({ from, to, branch }, { isScreenFocused }) {
  return useApiQuery({
    queryKey: ['reports'],
    path: '/reports',
    params: { from, to, branch, likeForLike: true },
    subscribed: isScreenFocused,
    refetchInterval: REPORT_POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
}

export function useToday(branchId, { isScreenFocused }) {
  return useApiQuery({
    queryKey: TODAY_KEY,
    path: '/reports/today',
    params: { branch: branchId },
    subscribed: isScreenFocused,
    refetchInterval: REPORT_POLL_INTERVAL_MS,
  });
}

/** Reads every sale of the range, so it refetches when their number changes instead of polling. */
export function useCustomerMix({ fromDate, toDate, transactionCount }, branchId) {
  return useApiQuery({
    queryKey: ['reports', 'customers', transactionCount],
    path: '/reports/customers',
    params: { from: fromDate, to: toDate, branch: branchId },
    placeholderData: keepPreviousData,
  });
}

/**
 * Downloads an export and opens the share sheet. The download bypasses axios, which would hold
 * the whole file in memory and time out on a long one.
 */
export function useShareExport() {
  const { adapters, apiClient, sessionStore, syncEngine, getLanguage } = useRuntime();
  return useMutation({
    mutationFn: async ({ path, params, fileName, mimeType, title }) => {
      const download = {
        url: apiClient.getUri({ url: path, params }),
        headers: {
          Authorization: `Bearer ${sessionStore.getState().accessToken}`,
          'Accept-Language': getLanguage(),
        },
        fileName,
      };
      const uri = await enforceIdleTimeout(
        (options) => adapters.files.downloadToCache({ ...download, ...options }),
        EXPORT_IDLE_TIMEOUT_MS,
      );
      await adapters.sharing.shareFile({ uri, mimeType, title });
    },
    // A failed download has no status. A sync detects a lost connection or an ended session.
    onError: () => {
      syncEngine.syncNow();
    },
  });
}
