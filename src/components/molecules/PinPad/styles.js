import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  pad: { flexGrow: 1, gap: spacing.md, maxHeight: 340 },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  digitKey: { borderRadius: radius.card, backgroundColor: colors.background },
  digit: { fontSize: 26, lineHeight: 32 },
}));
