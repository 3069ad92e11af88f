import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: 260,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%', paddingHorizontal: 6 },
  selected: { borderColor: colors.title, backgroundColor: colors.title },
  label: { flexShrink: 1 },
}));
