import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { createTheme } from './createTheme';

const TABLET_MIN_SHORT_SIDE = 600;

const ThemeContext = createContext(createTheme({ isDark: false, isTablet: false }));

/** `appearance` is 'light', 'dark' or 'system'. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const { width, height } = useWindowDimensions();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORT_SIDE;
  const theme = useMemo(() => createTheme({ isDark, isTablet }), [isDark, isTablet]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
