import { createStyles } from '../../../theme';
import { CHIP_HIT_SLOP } from '../../atoms/Chip/Chip';

export const useStyles = createStyles(({ spacing }) => ({
  // The negative margins let chips scroll to the parent's edge and keep their hit slop in bounds.
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -CHIP_HIT_SLOP.top,
  },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: CHIP_HIT_SLOP.top,
  },
}));
