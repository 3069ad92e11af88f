import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  locked: { pointerEvents: 'none' },
  item: { flex: 1, rowGap: spacing.xs },
  shrinkingText: { flexShrink: 1 },
}));
