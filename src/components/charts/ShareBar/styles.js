import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius }) => ({
  bar: { flexDirection: 'row', gap: 3, height: 10, marginBottom: 2, borderRadius: radius.pill },
  emptyBar: { backgroundColor: colors.neutralSoft },
  segment: { minWidth: 10, borderRadius: radius.pill },
}));
