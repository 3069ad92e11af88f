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
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryMuted,
  },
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
