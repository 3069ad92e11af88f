import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OverlayHost, ToastProvider } from './components';
import { LanguageProvider } from './i18n/LanguageProvider';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { RuntimeProvider } from './runtime/RuntimeContext';
import { CounterLock } from './screens/CounterLock';
import { ErrorBoundary } from './screens/ErrorBoundary';
import { SplashGate } from './SplashGate';
import { ThemeProvider } from './theme';

/** A new key closes every screen and overlay, so none outlives its user, role or branch. */
function getSessionKey({ staff, activeBranchId }) {
  return [staff?.id, staff?.role, activeBranchId].join('/');
}

function SessionProviders({ runtime, children }) {
  const sessionKey = useStore(runtime.sessionStore, getSessionKey);

  return (
    <ToastProvider haptics={runtime.adapters.haptics}>
      <ErrorBoundary onError={runtime.adapters.crashReporter.captureError}>
        <ThemedNavigationContainer key={sessionKey}>
          <CounterLock>
            <OverlayHost>{children}</OverlayHost>
          </CounterLock>
        </ThemedNavigationContainer>
      </ErrorBoundary>
    </ToastProvider>
  );
}

export function AppProviders({ runtime, children }) {
  const { appearance, language } = useStore(runtime.preferencesStore);

  return (
    <RuntimeProvider runtime={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <LanguageProvider preference={language}>
              <SplashGate>
                <SessionProviders runtime={runtime}>{children}</SessionProviders>
              </SplashGate>
            </LanguageProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </RuntimeProvider>
  );
}
