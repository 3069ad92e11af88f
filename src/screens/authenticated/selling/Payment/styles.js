import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ spacing, tones }) => ({
  locked: { pointerEvents: 'none' },
  item: { flex: 1, rowGap: spacing.xs },
  shrinkingText: { flexShrink: 1 },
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
}));
