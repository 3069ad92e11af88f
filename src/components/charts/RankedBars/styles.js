import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.primarySoft },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
