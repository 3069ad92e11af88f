import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiClient, useRuntime } from '../runtime/RuntimeContext';

/** Runs `GET path` as a query. `params` is appended to `queryKey`. */
export function useApiQuery({ queryKey, path, params, ...options }) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: params ? [...queryKey, params] : queryKey,
    queryFn: async () => (await apiClient.get(path, { params })).data,
    ...options,
  });
}

/** Reads a list that answers `{items, nextCursor}`. Adds `items` and `loadMore` to the result. */
export function usePagedQuery({ queryKey, path, params, ...options }) {
  const apiClient = useApiClient();
  const query = useInfiniteQuery({
    queryKey: params ? [...queryKey, params] : queryKey,
    queryFn: async ({ pageParam }) =>
      (await apiClient.get(path, { params: { ...params, cursor: pageParam } })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return { ...query, items, loadMore };
}

/**
 * Runs `request(apiClient, variables)` as a mutation that resolves with the response body. It
 * first pulls and refetches the query keys in `invalidates`, so every list shows the change.
 */
export function useApiMutation({ request, invalidates = [], ...options }) {
  const { apiClient, queryClient, syncEngine } = useRuntime();
  return useMutation({
    mutationFn: async (variables) => {
      const response = await request(apiClient, variables);
      await Promise.all([
        syncEngine.syncNow(),
        ...invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ]);
      return response.data;
    },
    ...options,
  });
}
