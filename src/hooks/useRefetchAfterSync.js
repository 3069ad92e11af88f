import { useFocusEffect } from '@react-navigation/native';

import { useRuntime } from './runtime';

/**
 * Refetches the queries under a constant `queryKey` when the screen gains focus, and after each
 * sync while it has focus. Data that `GET /sync` does not carry thereby follows live updates too.
 */
export function useRefetchAfterSync(queryKey) {
  const { queryClient, syncStore } = useRuntime();

  useFocusEffect(() => {
    const refetchQueries = () =>
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    if (syncStore.getState().isOnline) refetchQueries();
    return syncStore.subscribe((state, previous) => {
      if (previous.isSyncing && !state.isSyncing && !state.error) refetchQueries();
    });
  });
}
