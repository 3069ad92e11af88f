import { createStyles } from '../../theme';

export const useStyles = createStyles(({ colors, spacing, radius, centeredColumn }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    ...centeredColumn,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
  picker: { alignSelf: 'center' },
}));
