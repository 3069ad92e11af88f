import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OverlayHost, ToastProvider } from './components';
import { LanguageProvider } from './i18n/LanguageProvider';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { RuntimeProvider } from './runtime/RuntimeContext';
import { ThemeProvider } from './theme';

export function AppProviders({ runtime, navigationRef, initialNavigationState, children }) {
  const { appearance, language } = useStore(runtime.preferencesStore);

  return (
    <RuntimeProvider runtime={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <LanguageProvider preference={language}>
              <ToastProvider haptics={runtime.adapters.haptics}>
                <ThemedNavigationContainer
                  ref={navigationRef}
                  initialState={initialNavigationState}
                >
                  <OverlayHost>{children}</OverlayHost>
                </ThemedNavigationContainer>
              </ToastProvider>
            </LanguageProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </RuntimeProvider>
  );
}
