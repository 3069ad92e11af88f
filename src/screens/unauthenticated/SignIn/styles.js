import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  brandHeader: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingBottom: radius.sheet,
  },
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.gradientHighlight,
  },
  topCircle: { top: -90, right: -70, width: 260, height: 260 },
  bottomCircle: { bottom: -40, left: -60, width: 180, height: 180 },
  brand: { gap: spacing.xs, padding: spacing.lg },
  logo: { alignSelf: 'center', width: 76, height: 76 },
  panel: {
    flexGrow: 1,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  form: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 480,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
  },
  forgotButton: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
  alternatives: { marginTop: 'auto' },
  alternativeButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
