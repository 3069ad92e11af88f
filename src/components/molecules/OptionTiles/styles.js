import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 70,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));
