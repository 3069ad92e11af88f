import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';

/** Returns a hook for the styles of `buildStyles(theme)`, which runs once per theme. */
export function createStyles(buildStyles) {
  const stylesByTheme = new WeakMap();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
