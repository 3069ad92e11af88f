import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './fonts';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

function createTones(colors) {
  return {
    primary: { color: colors.primary, background: colors.primarySoft },
    success: { color: colors.success, background: colors.successSoft },
    warning: { color: colors.warning, background: colors.warningSoft },
    danger: { color: colors.danger, background: colors.dangerSoft },
    info: { color: colors.info, background: colors.infoSoft },
    neutral: { color: colors.neutral, background: colors.neutralSoft },
  };
}

export function createTheme({ isDark, isTablet, hasLargeText, hasTwoColumns }) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const paletteColors = Object.entries(palette).map(([name, { color }]) => [name, color]);
  return {
    isDark,
    isTablet,
    hasLargeText,
    hasTwoColumns,
    colors: { ...colors, ...Object.fromEntries(paletteColors) },
    tones: { ...createTones(colors), ...palette },
    fonts: FONTS,
    spacing: { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, card: 14 },
    radius: { control: 12, card: 16, sheet: 28, pill: 999 },
    sizes: { button: 52, input: 48, touchTarget: 48 },
    centeredColumn: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  };
}
