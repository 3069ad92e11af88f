import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compact: { flexGrow: 0, gap: 6, paddingVertical: spacing.lg },
  title: { marginTop: spacing.md },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
  button: { marginTop: spacing.md, paddingHorizontal: 20 },
}));
