import { ActivityScreen } from '../../screens/authenticated/reports/Activity';
import { ExportScreen } from '../../screens/authenticated/reports/Export';
import { FlagLimitsScreen } from '../../screens/authenticated/reports/FlagLimits';

export const REPORTS_SCREENS = {
  Activity: ActivityScreen,
  Export: ExportScreen,
  FlagLimits: FlagLimitsScreen,
};
