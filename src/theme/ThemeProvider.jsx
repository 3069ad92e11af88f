import { createContext, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { createTheme } from './createTheme';

const TABLET_MIN_SHORT_SIDE = 600;
/** Below this window width, divided by the font scale, texts no longer fit side by side. */
const MIN_SCALED_WIDTH = 310;
/** From this window width, multiplied by the font scale, two phone-sized columns fit. */
const MIN_TWO_COLUMN_WIDTH = 720;

const ThemeContext = createContext(
  createTheme({ isDark: false, isTablet: false, hasLargeText: false, hasTwoColumns: false }),
);

/** `appearance` is 'light', 'dark' or 'system'. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const { width, height, fontScale } = useWindowDimensions();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isTablet = Math.min(width, height) >= TABLET_MIN_SHORT_SIDE;
  const hasLargeText = width / fontScale < MIN_SCALED_WIDTH;
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * Math.max(1, fontScale);
  const theme = createTheme({ isDark, isTablet, hasLargeText, hasTwoColumns });

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
