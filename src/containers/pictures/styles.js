import { createStyles } from '../../theme';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  fill: { width: '100%', height: '100%' },
  itemPicture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 104,
    height: 104,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  emptyFrame: {
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatchCell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '16.66%',
    minHeight: sizes.touchTarget + spacing.xs,
  },
  swatchRing: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: radius.pill,
  },
}));
