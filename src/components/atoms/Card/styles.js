import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  padded: { gap: spacing.sm, padding: spacing.card },
  rows: { paddingHorizontal: spacing.card, paddingVertical: 2 },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
