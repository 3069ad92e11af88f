import { StatusBar } from 'expo-status-bar';
import { useStore } from 'zustand';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { OutboxUnreadableScreen } from './screens/OutboxUnreadable';

export function AppContent({ runtime }) {
  const status = useStore(runtime.sessionStore, (session) => session.status);

  return (
    <>
      <StatusBar style="light" />
      {status === 'outboxUnreadable' ? (
        <OutboxUnreadableScreen onRetry={runtime.start} />
      ) : (
        <RootNavigator />
      )}
    </>
  );
}

export function App({ runtime }) {
  return (
    <AppProviders runtime={runtime}>
      <AppContent runtime={runtime} />
    </AppProviders>
  );
}
