import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ hasLargeText, spacing }) => ({
  person: {
    width: hasLargeText ? '33%' : '20%',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  name: { maxWidth: '100%' },
}));
