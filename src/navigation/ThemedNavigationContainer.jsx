import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../theme';

/** Gives navigators the app's background color, which shows during a screen transition. */
export function ThemedNavigationContainer(containerProps) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return <NavigationContainer theme={theme} {...containerProps} />;
}
