import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OverlayHost, ToastProvider } from './components';
import { LanguageProvider } from './i18n/LanguageProvider';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { RuntimeProvider } from './runtime/RuntimeContext';
import { CounterLock } from './screens/CounterLock';
import { ErrorBoundary } from './screens/ErrorBoundary';
import { ThemeProvider } from './theme';

/** A new key closes every screen and overlay, so none outlives its user, role or branch. */
function getSessionKey({ staff, activeBranchId }) {
  return [staff?.id, staff?.role, activeBranchId].join('/');
}

export function AppProviders({ runtime, children }) {
  const { appearance, language } = useStore(runtime.preferencesStore);
  const sessionKey = useStore(runtime.sessionStore, getSessionKey);

  return (
    <RuntimeProvider runtime={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ThemeProvider appearance={appearance}>
              <LanguageProvider preference={language}>
                <ToastProvider haptics={runtime.adapters.haptics}>
                  <ErrorBoundary onError={runtime.adapters.crashReporter.captureError}>
                    <ThemedNavigationContainer key={sessionKey}>
                      <CounterLock>
                        <OverlayHost>{children}</OverlayHost>
                      </CounterLock>
                    </ThemedNavigationContainer>
                  </ErrorBoundary>
                </ToastProvider>
              </LanguageProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </RuntimeProvider>
  );
}
