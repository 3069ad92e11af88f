import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ hasTwoColumns, spacing }) => ({
  columns: hasTwoColumns ? { flexDirection: 'row', gap: spacing.lg } : { gap: spacing.md },
  column: hasTwoColumns ? { flex: 1 } : {},
}));
