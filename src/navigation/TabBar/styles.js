import { createStyles } from '../../theme';

export const BAR_PADDING = 6;
export const TAB_PADDING = 2;

export const useStyles = createStyles(({ centeredColumn, colors, radius, spacing }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...centeredColumn, flexDirection: 'row', padding: BAR_PADDING },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minHeight: 52,
    borderRadius: radius.control,
  },
  equalWidth: { flex: 1, paddingHorizontal: TAB_PADDING },
  contentWidth: { minWidth: 72, paddingHorizontal: spacing.sm },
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
