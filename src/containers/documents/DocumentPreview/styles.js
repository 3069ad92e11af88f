import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, spacing }) => ({
  paper: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.lg,
    paddingHorizontal: 18,
    borderRadius: 4,
    backgroundColor: colors.paper,
    boxShadow: `0 1px 2px ${colors.shadow}, 0 4px 12px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  indented: { paddingLeft: spacing.lg },
  value: { maxWidth: '62%', textAlign: 'right' },
  divider: { height: 1, marginVertical: 7, overflow: 'hidden' },
  dashedBox: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.ink },
}));
