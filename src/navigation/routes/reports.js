import { ExportScreen } from '../../screens/authenticated/reports/Export';

export const REPORTS_SCREENS = {
  Export: ExportScreen,
};
