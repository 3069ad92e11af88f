import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { OutboxUnreadableScreen } from './screens/OutboxUnreadable';
import { FONT_FILES } from './theme';

export function AppContent({ runtime }) {
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_FILES,
    ...Ionicons.font,
    ...MaterialCommunityIcons.font,
  });
  const status = useStore(runtime.sessionStore, (session) => session.status);
  // After a font error the app starts with the system font.
  const isReady = status !== 'loading' && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <>
      <StatusBar style="light" />
      {isReady &&
        (status === 'outboxUnreadable' ? (
          <OutboxUnreadableScreen onRetry={runtime.start} />
        ) : (
          <RootNavigator />
        ))}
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
