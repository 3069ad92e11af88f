import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  layer: {
    position: 'absolute',
    right: 0,
    left: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: 6,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 480,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.gradientShade}`,
    pointerEvents: 'box-none',
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, pointerEvents: 'none' },
  message: { flex: 1, fontSize: 14, lineHeight: 19 },
}));
