import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ spacing, isTablet }) => ({
  report: { flexGrow: 1 },
  previousReport: { opacity: 0.5 },
  columns: { flexDirection: isTablet ? 'row' : 'column', gap: spacing.md },
  column: isTablet ? { flex: 1 } : {},
}));
