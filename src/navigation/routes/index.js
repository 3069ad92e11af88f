import { CUSTOMERS_SCREENS } from './customers';
import { QUEUE_SCREENS } from './queue';
import { REPORTS_SCREENS } from './reports';
import { SELLING_SCREENS } from './selling';
import { SETTINGS_SCREENS } from './settings';
import { SHIFTS_SCREENS } from './shifts';
import { SYNC_SCREENS } from './sync';
import { TEAM_SCREENS } from './team';

/** Each value is a route's `getComponent`, so a screen's modules load when it first opens. */
export const TAB_SCREENS = {
  Attendance: () => require('../../screens/authenticated/team/Attendance').AttendanceScreen,
  Customers: () => require('../../screens/authenticated/customers/Customers').CustomersScreen,
  More: () => require('../../screens/authenticated/settings/More').MoreScreen,
  MyCommission: () => require('../../screens/authenticated/team/Commission').CommissionScreen,
  Pos: () => require('../../screens/authenticated/selling/Pos').PosScreen,
  Queue: () => require('../../screens/authenticated/queue/Queue').QueueScreen,
  Reports: () => require('../../screens/authenticated/reports/Reports').ReportsScreen,
  Settings: () => require('../../screens/authenticated/settings/Settings').SettingsScreen,
  Shift: () => require('../../screens/authenticated/shifts/Shift').ShiftScreen,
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
