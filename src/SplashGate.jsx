import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ICON_FONT_FILES } from './components';
import { useSessionField } from './hooks/session';
import { FONT_FILES } from './theme';

/** Keeps the splash screen, and mounts no `children`, until the fonts and the session have loaded. */
export function SplashGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  const isSessionLoaded = useSessionField('status') !== 'loading';
  // After a font error the app starts with the system font.
  const isReady = isSessionLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady && children;
}
