import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    marginBottom: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: 20, paddingTop: spacing.xl },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  buttons: { paddingHorizontal: 20, paddingBottom: 20 },
}));
