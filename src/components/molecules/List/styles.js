import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.xs },
  item: { paddingBottom: spacing.sm },
  nextSection: { paddingTop: spacing.sm },
  groupedRow: {
    paddingHorizontal: spacing.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    marginBottom: spacing.sm,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
