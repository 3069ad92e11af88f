import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useTheme } from '../theme';

/** Gives navigators the app's background color, which shows during a screen transition. */
export function ThemedNavigationContainer(containerProps) {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return <NavigationContainer theme={theme} {...containerProps} />;
}
