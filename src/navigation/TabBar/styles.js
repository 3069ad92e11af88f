import { createStyles } from '../../theme';

export const useStyles = createStyles(({ centeredColumn, colors, radius, spacing }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: {
    ...centeredColumn,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
  // Each tab is as wide as its label, and at least 44 on a screen of 360.
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '12.5%',
    minHeight: 52,
    paddingHorizontal: 2,
    borderRadius: radius.control,
  },
  label: { lineHeight: 18 },
  activeTab: { backgroundColor: colors.primarySoft },
  badge: {
    position: 'absolute',
    top: -6,
    left: 14,
    minWidth: 16,
    height: 16,
    paddingHorizontal: 4,
  },
}));
