import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ radius, spacing }) => ({
  outcome: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  outcomeTexts: { flex: 1 },
}));
