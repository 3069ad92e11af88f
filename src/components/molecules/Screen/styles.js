import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ centeredColumn, colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The shadow separates the header from a gradient band that scrolls beneath it.
  gradient: { zIndex: 1, boxShadow: `0 1px 4px ${colors.gradientShade}` },
  header: { minHeight: 68, paddingHorizontal: spacing.lg },
  backButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.md,
    marginRight: -6,
  },
  titles: { flex: 1, paddingVertical: spacing.md },
  subtitle: { flexShrink: 1 },
  subtitlePrefix: { flexShrink: 0, maxWidth: '65%' },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  body: { flex: 1 },
  column: centeredColumn,
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '40%', minWidth: 360, borderRightWidth: 1, borderRightColor: colors.border },
  detailPane: { flex: 1, justifyContent: 'center' },
  hiddenPane: { display: 'none' },
  paneHeading: { minHeight: sizes.input },
  // It overlaps the content's top padding, so that scrolled content stops short of its controls.
  toolbar: {
    zIndex: 1,
    gap: spacing.md,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.md },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
