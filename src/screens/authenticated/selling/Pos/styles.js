import { createStyles } from '../../../../theme';

const CELL_PADDING = 5;

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  barberStrip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  grid: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.md },
  cell: { flex: 1, padding: CELL_PADDING },
  tile: { flexGrow: 1, gap: 2, padding: spacing.md },
  tileName: { flexGrow: 1, marginTop: spacing.sm },
  tileDetails: { rowGap: 0, minHeight: 23 },
  quantity: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 5,
    borderRadius: 9,
    backgroundColor: colors.primarySoft,
  },
  selectedQuantity: { backgroundColor: colors.primary },
  notices: { maxHeight: 140 },
  cartSummary: { flex: 1, justifyContent: 'center', minHeight: sizes.button },
  cartDetails: { flexShrink: 1 },
  payButton: { minWidth: '39%' },
  columns: { flex: 1, flexDirection: 'row' },
  sidePanel: {
    flexGrow: 0,
    flexShrink: 0,
    width: 232,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  sidePanelContent: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  cartPanel: {
    width: '34%',
    minWidth: 310,
    maxWidth: 420,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  cartPanelContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  cartPanelFooter: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
