export { createStyles } from './createStyles';
export { FONT_FILES } from './fonts';
export { ThemeProvider, useTheme } from './ThemeProvider';
