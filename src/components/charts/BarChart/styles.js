import { createStyles } from '../../../theme';

const LABEL_WIDTH = 64;

export const useStyles = createStyles(({ colors, spacing }) => ({
  plot: { flexDirection: 'row', height: 104, marginTop: spacing.xs },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '80%',
    maxWidth: 56,
    minHeight: 3,
    borderRadius: 7,
    backgroundColor: colors.primaryMuted,
  },
  narrowBar: { width: '72%', borderRadius: 3 },
  selectedBar: { backgroundColor: colors.primary },
  axis: { height: 18 },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
}));
