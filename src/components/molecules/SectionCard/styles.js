import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radius, spacing }) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.card,
    paddingVertical: 6,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  title: { fontSize: 14 },
  body: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
}));
