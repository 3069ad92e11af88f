import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { createStore, useStore as useZustandStore } from 'zustand';

import { useRuntime } from './runtime';

/** Maps each store of the runtime to the copy that a tab renders from. Empty outside the tabs. */
export const StoreCopiesContext = createContext(new Map());

/** A store that holds true inside a hidden tab, which must not render. */
export const PauseStoreContext = createContext(createStore(() => false));

export const useIsPaused = () => useZustandStore(useContext(PauseStoreContext));

/** zustand's `useStore`, except that a hidden tab keeps the state that it last showed. */
export function useStore(store, selector) {
  return useZustandStore(useContext(StoreCopiesContext).get(store) ?? store, selector);
}

function createCopies(runtime) {
  const storeNames = Object.keys(runtime).filter((name) => name.endsWith('Store'));
  return new Map(storeNames.map((name) => [runtime[name], createStore(runtime[name].getState)]));
}

function followStore([store, copy]) {
  const copyState = () => copy.setState(store.getState(), true);
  copyState();
  return store.subscribe(copyState);
}

/** Returns the values of both contexts for a tab. The copies catch up before it is painted again. */
export function useStoreCopies({ isHidden }) {
  const runtime = useRuntime();
  const [copies] = useState(() => createCopies(runtime));
  const [pauseStore] = useState(() => createStore(() => false));
  // A tab that paused meanwhile would take the customers for loaded, and find none.
  const isLoaded = useZustandStore(runtime.recordsStore, (state) => state.customersLoad === null);
  const isPaused = isHidden && isLoaded;

  useLayoutEffect(() => {
    pauseStore.setState(isPaused, true);
    if (isPaused) return undefined;
    const unsubscribers = [...copies].map(followStore);
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [copies, isPaused, pauseStore]);

  return { copies, pauseStore };
}
