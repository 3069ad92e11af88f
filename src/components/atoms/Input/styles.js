import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, fonts, radius, sizes, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  readOnly: { borderColor: colors.border, backgroundColor: colors.background },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: 15,
    color: colors.title,
  },
  large: {
    minHeight: 56,
    fontFamily: fonts.extraBold,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
  },
  multiline: { minHeight: 88, paddingTop: 13, paddingBottom: 13, textAlignVertical: 'top' },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: 13 },
  affix: { fontFamily: fonts.semiBold, color: colors.textSecondary },
}));
