import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ radius, spacing }) => ({
  banner: { padding: spacing.card, borderRadius: radius.card },
  figureName: { flex: 4 },
  figure: { flex: 3, fontVariant: ['tabular-nums'] },
}));
