import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { useApiClient, useRuntime } from './runtime';
import { useIsPaused } from './useStore';

/** A paused tab's queries stay cached and current, and render once it is shown again. */
function useNotifyOnChangeProps() {
  return useIsPaused() ? [] : undefined;
}

/** Runs `GET path` as a query. `params` is appended to `queryKey`. */
export function useApiQuery({ queryKey, path, params, ...options }) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: params ? [...queryKey, params] : queryKey,
    queryFn: async () => (await apiClient.get(path, { params })).data,
    notifyOnChangeProps: useNotifyOnChangeProps(),
    ...options,
  });
}

/** Reads a list whose response is `{items, nextCursor}`. Adds `items` and `loadMore` to the result. */
export function usePagedQuery({ queryKey, path, params, ...options }) {
  const apiClient = useApiClient();
  const query = useInfiniteQuery({
    queryKey: params ? [...queryKey, params] : queryKey,
    queryFn: async ({ pageParam }) =>
      (await apiClient.get(path, { params: { ...params, cursor: pageParam } })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    notifyOnChangeProps: useNotifyOnChangeProps(),
    ...options,
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { ...query, items, loadMore };
}

/**
 * Runs `request(apiClient, variables)` as a mutation that resolves with the response body, once
 * every list shows the change. It starts a sync for the side effects, but does not wait for it.
 * If `request` resolves with an `error` beside `data`, the mutation applies `data` and then rejects.
 *
 * @param {Function} [options.applyResponse] `(records, body)` makes the change in the local records,
 *   until a pull includes it. See `createRecordEditor`.
 * @param {Array[]} [options.invalidates] The query keys to refetch.
 */
export function useApiMutation({ request, applyResponse, invalidates = [], ...options }) {
  const { apiClient, queryClient, responsesStore, sessionStore, syncEngine } = useRuntime();
  const getStaffId = () => sessionStore.getState().staff?.id;

  return useMutation({
    mutationFn: async (variables) => {
      const staffId = getStaffId();
      const { data: body, error } = await request(apiClient, variables);
      if (applyResponse && getStaffId() === staffId) {
        responsesStore.getState().addResponse({ body, applyResponse });
      }
      syncEngine.syncNow();
      await Promise.all(invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
      if (error) throw error;
      return body;
    },
    ...options,
  });
}
