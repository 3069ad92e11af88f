import { CustomersScreen } from '../../screens/authenticated/customers/Customers';
import { QueueScreen } from '../../screens/authenticated/queue/Queue';
import { ReportsScreen } from '../../screens/authenticated/reports/Reports';
import { PosScreen } from '../../screens/authenticated/selling/Pos';
import { MoreScreen } from '../../screens/authenticated/settings/More';
import { SettingsScreen } from '../../screens/authenticated/settings/Settings';
import { ShiftScreen } from '../../screens/authenticated/shifts/Shift';
import { AttendanceScreen } from '../../screens/authenticated/team/Attendance';
import { CommissionScreen } from '../../screens/authenticated/team/Commission';
import { CUSTOMERS_SCREENS } from './customers';
import { QUEUE_SCREENS } from './queue';
import { REPORTS_SCREENS } from './reports';
import { SELLING_SCREENS } from './selling';
import { SETTINGS_SCREENS } from './settings';
import { SHIFTS_SCREENS } from './shifts';
import { SYNC_SCREENS } from './sync';
import { TEAM_SCREENS } from './team';

export const TAB_SCREENS = {
  Attendance: AttendanceScreen,
  Customers: CustomersScreen,
  More: MoreScreen,
  MyCommission: CommissionScreen,
  Pos: PosScreen,
  Queue: QueueScreen,
  Reports: ReportsScreen,
  Settings: SettingsScreen,
  Shift: ShiftScreen,
};

/** The screens that open above the tabs, by route name. */
export const STACK_SCREENS = {
  ...CUSTOMERS_SCREENS,
  ...QUEUE_SCREENS,
  ...REPORTS_SCREENS,
  ...SELLING_SCREENS,
  ...SETTINGS_SCREENS,
  ...SHIFTS_SCREENS,
  ...SYNC_SCREENS,
  ...TEAM_SCREENS,
};
