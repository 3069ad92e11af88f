import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  person: { width: '22%' },
  name: { maxWidth: '100%' },
}));
