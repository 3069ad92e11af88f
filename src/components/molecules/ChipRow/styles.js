import { createStyles } from '../../../theme';
import { CHIP_HIT_SLOP } from '../../atoms/Chip/Chip';

export const useStyles = createStyles(({ isTablet, spacing }) => {
  // On a phone the chips scroll to the screen's edge. A tablet's column has no edge to hide them.
  const overhang = isTablet ? 0 : spacing.lg;
  return {
    // The negative vertical margin keeps the chips' hit slop in bounds.
    scrollView: {
      flexGrow: 0,
      flexShrink: 0,
      marginHorizontal: -overhang,
      marginVertical: -CHIP_HIT_SLOP.top,
    },
    content: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: overhang,
      paddingVertical: CHIP_HIT_SLOP.top,
    },
  };
});
