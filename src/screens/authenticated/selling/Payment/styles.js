import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ centeredColumn, colors, radius, spacing }) => ({
  locked: { pointerEvents: 'none' },
  item: { flex: 1, rowGap: spacing.xs },
  shrinkingText: { flexShrink: 1 },
  bankAccount: {
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  accountNumber: { fontSize: 26, lineHeight: 34, letterSpacing: 1, fontVariant: ['tabular-nums'] },
  qrisPage: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.paper,
  },
  qrisContent: { ...centeredColumn, padding: spacing.lg, paddingTop: spacing.xl },
  qrisAmount: { fontSize: 40, lineHeight: 50 },
  qrisCode: { flex: 1 },
}));
