import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tall: { height: 720 },
  header: { paddingHorizontal: spacing.lg, paddingTop: 20, paddingBottom: spacing.sm },
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
