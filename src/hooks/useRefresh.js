import { usePendingAction } from './usePendingAction';

/** Returns pull-to-refresh props that spin for the user's pull, but not for a background refetch. */
export function useRefresh(refetch) {
  const [onRefresh, refreshing] = usePendingAction(() => refetch());
  return { refreshing, onRefresh };
}
