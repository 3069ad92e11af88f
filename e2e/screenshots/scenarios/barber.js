import { scrollToEnd, signInToDemo, tapButton, tapFirstRow, tapLabel } from '../steps';

export const BARBER_SCENARIO = [
  { route: 'Queue', steps: [signInToDemo('barber')] },
  { route: 'Attendance' },
  { route: 'Attendance', state: 'record', steps: [tapFirstRow(/\d – \d/)] },
  {
    route: 'Attendance',
    state: 'clock-out',
    steps: [tapButton('close'), tapButton('attendance:clockOut')],
  },
  { route: 'MyCommission' },
  { route: 'MyCommission', state: 'month', steps: [tapLabel('dateRange.presets.thisMonth')] },
  { route: 'MyPay' },
  { route: 'MyPay', state: 'end', steps: [scrollToEnd()] },
  { route: 'PayslipDetail', steps: [tapLabel('payroll:statuses.paid')] },
  { route: 'Account' },
];
