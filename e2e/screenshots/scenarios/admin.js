import {
  openRoute,
  scrollToEnd,
  signInToDemo,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapText,
  waitForLabel,
} from '../steps';

const REPORTS = [
  { route: 'FirstBranchPicker', steps: [signInToDemo('admin')] },
  { route: 'Reports', steps: [tapText('Kemang'), tapLabel('reports:views.sales')] },
  { route: 'Reports', state: 'end', steps: [scrollToEnd()] },
  {
    route: 'Reports',
    state: 'today',
    steps: [
      openRoute('Reports'),
      tapLabel('reports:views.sales'),
      tapLabel('dateRange.presets.today'),
    ],
  },
  { route: 'Reports', state: 'custom-range', steps: [tapLabel('dateRange.custom')] },
  {
    route: 'Reports',
    state: 'branch-filter',
    steps: [tapButton('close'), tapFirstRow(/Pangkas Senja$/)],
  },
  { route: 'Export' },
];

const SALES = [
  { route: 'More' },
  { route: 'Transactions' },
  { route: 'Transactions', state: 'filter', steps: [tapButton('transactions:filter.title')] },
  {
    route: 'TransactionDetail',
    steps: [tapButton('close'), tapFirstRow(/Rp\d/)],
    tablet: { route: 'Transactions' },
  },
  { route: 'Reviews' },
  { route: 'ReviewDetail', steps: [tapFirstRow(/Rp\d/)] },
  { route: 'ReviewDetail', state: 'record', steps: [tapButton('sync:detail.record')] },
  { route: 'ShiftHistory' },
  { route: 'ShiftSummary', steps: [tapFirstRow(/\d\s?–\s?\d/)] },
];

const TEAM = [
  { route: 'AttendanceLog' },
  {
    route: 'AttendanceCorrection',
    steps: [tapText('Dimas'), tapButton('attendance:correction.title')],
  },
  { route: 'Payslips' },
  { route: 'PayslipDetail', state: 'draft', steps: [tapFirstRow(/Bayu/)] },
  { route: 'PayslipDetail', state: 'adjustment', steps: [tapLabel('add')] },
  { route: 'PayslipDetail', state: 'pay-settings', steps: [tapButton('close'), tapLabel('edit')] },
  {
    route: 'PayslipDetail',
    state: 'payment',
    steps: [tapButton('close'), tapButton('payroll:payment.button')],
  },
  {
    route: 'Payslips',
    state: 'by-person',
    steps: [openRoute('Payslips'), tapLabel('payroll:list.views.team')],
  },
  {
    route: 'PayslipForm',
    steps: [
      openRoute('Payslips'),
      tapButton('add'),
      waitForLabel('payroll:list.choosePayee'),
      tapText('Agus'),
    ],
  },
];

const SETTINGS = [
  { route: 'Settings' },
  { route: 'Settings', state: 'sign-out', steps: [tapButton('account:signOut.action')] },
  { route: 'BusinessProfile' },
  { route: 'Branches' },
  { route: 'BranchForm', steps: [tapText('Denpasar')] },
  { route: 'BranchPicker' },
  { route: 'Staff' },
  { route: 'StaffForm', steps: [tapText('Dimas')] },
  { route: 'Services' },
  { route: 'ServiceForm', steps: [tapFirstRow(/Rp\d/)] },
  { route: 'Stock' },
  { route: 'StockDetail', steps: [tapText('Hair tonic')] },
  { route: 'StockDetail', state: 'receive', steps: [tapButton('stock:receive.button')] },
  { route: 'Vouchers' },
  { route: 'VoucherForm', steps: [tapText('HEMAT10')] },
  { route: 'Loyalty' },
];

/** Unlike Kemang, Denpasar shares no drawer, so the Admin has no shift there. */
const NO_SHIFT = [
  {
    route: 'Pos',
    state: 'no-shift',
    steps: [
      openRoute('BranchPicker'),
      tapText('Denpasar'),
      openRoute('Pos'),
      waitForLabel('pos:noShift.title'),
    ],
  },
  { route: 'Shift', state: 'closed' },
];

export const ADMIN_SCENARIO = [...REPORTS, ...SALES, ...TEAM, ...SETTINGS, ...NO_SHIFT];
