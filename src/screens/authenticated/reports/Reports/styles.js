import { createStyles } from '../../../../theme';

export const useStyles = createStyles(() => ({
  report: { flexGrow: 1 },
  previousReport: { opacity: 0.5 },
}));
