import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, fonts }) => ({
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 48,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
    color: colors.title,
  },
  amount: {
    fontFamily: fonts.extraBold,
    fontSize: 32,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
    color: colors.title,
  },
  heading: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 28, color: colors.title },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, color: colors.title },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20, color: colors.title },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, color: colors.text },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.textSecondary },
  caption: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 15,
    color: colors.textSecondary,
  },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 19, color: colors.ink },
  flex: { flex: 1 },
  // iOS shrinks the font but not `lineHeight`. A line that is a rounding error taller than its view
  // would never fit, and would be drawn at the minimum size of 4 points.
  shrinkToFit: { lineHeight: null, includeFontPadding: false },
}));
