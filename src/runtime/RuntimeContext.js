import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

/** Runs `runtime` while mounted, and reports foreground and online state to TanStack Query. */
export function RuntimeProvider({ runtime, children }) {
  const isOnline = useStore(runtime.syncStore, (state) => state.isOnline);

  useEffect(() => {
    runtime.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') runtime.syncEngine.handleAppResume();
    });
    return () => {
      subscription.remove();
      runtime.stop();
    };
  }, [runtime]);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
