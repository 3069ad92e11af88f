import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ spacing, tones }) => ({
  line: { paddingVertical: spacing.sm },
  lineDetails: { rowGap: 2, marginTop: 2 },
  barberButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: 14,
    backgroundColor: tones.primary.background,
  },
  missingBarber: { backgroundColor: tones.warning.background },
  barberName: { flexShrink: 1 },
}));
