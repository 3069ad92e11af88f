import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radius, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: { flex: 1, gap: 6 },
  action: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: 2 },
}));
