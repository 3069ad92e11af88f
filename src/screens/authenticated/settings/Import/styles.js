import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  table: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  updatedRow: { paddingVertical: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
  headerCell: { padding: spacing.sm, backgroundColor: colors.primarySoft },
  cell: { padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
