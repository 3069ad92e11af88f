import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 44 },
}));
