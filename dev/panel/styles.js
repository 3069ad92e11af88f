import { initialWindowMetrics } from 'react-native-safe-area-context';

import { createStyles } from '../../src/theme';

export const useStyles = createStyles(({ centeredColumn, colors, spacing }) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingVertical: spacing.lg,
    paddingHorizontal: 2,
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.neutral,
  },
  panel: {
    flex: 1,
    paddingTop: initialWindowMetrics?.insets.top,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: colors.background,
  },
  header: { ...centeredColumn, padding: spacing.lg, paddingBottom: spacing.xs },
  content: { ...centeredColumn, gap: spacing.md, padding: spacing.lg },
}));
