import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  flex: { flex: 1 },
  large: { minHeight: sizes.button, gap: spacing.sm, paddingHorizontal: spacing.md },
  small: { minHeight: 44, gap: 6, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  soft: { backgroundColor: colors.primarySoft },
  outline: { borderWidth: 1, borderColor: colors.primary },
  text: { paddingHorizontal: spacing.xs },
  danger: { backgroundColor: colors.danger },
  dangerSoft: { backgroundColor: colors.dangerSoft },
  label: { flexShrink: 1, textAlign: 'center' },
  smallLabel: { fontSize: 14, lineHeight: 18 },
}));
