/** An owner's first day: every empty state, then set-up, a sale and the close of the shift. */
import { registerBusiness } from '../../support/shop';
import {
  chooseCsvFile,
  confirmPayment,
  fillInput,
  openRoute,
  signInToNewShop,
  tapButton,
  tapFirstRow,
  tapLabel,
  waitForLabel,
} from '../steps';

const LIST_ROUTES = [
  'Queue',
  'Customers',
  'Reports',
  'Transactions',
  'Reviews',
  'ShiftHistory',
  'MyAttendance',
  'AttendanceLog',
  'Commission',
  'MyPay',
  'Payslips',
  'Staff',
  'Services',
  'Stock',
  'Vouchers',
];

const CUSTOMER_FILE = [
  'Name,Phone,Points',
  'Budi Santoso,081200000001,24',
  'Andi Wijaya,081200000002,8',
  'Eko Saputra,12,0',
];

export const NEW_BUSINESS_SCENARIO = [
  { route: 'Pos', state: 'setup', steps: [signInToNewShop(registerBusiness)] },
  ...LIST_ROUTES.map((route) => ({ route, state: 'empty' })),
  {
    route: 'ServiceForm',
    state: 'invalid',
    steps: [openRoute('Pos'), tapLabel('account:setup.services.title'), tapButton('save')],
  },
  {
    route: 'Pos',
    state: 'setup-started',
    steps: [
      fillInput('name', 'Haircut'),
      fillInput('services:form.price', '50.000'),
      fillInput('services:form.commission', '40'),
      tapButton('save'),
    ],
  },
  { route: 'StaffForm', steps: [tapLabel('account:setup.barbers.title')] },
  { route: 'StaffForm', state: 'discard', steps: [fillInput('name', 'Dimas'), tapButton('back')] },
  {
    route: 'BranchForm',
    steps: [
      tapButton('discard.keep'),
      tapButton('save'),
      tapLabel('account:setup.location.title'),
      tapButton('branches:location.use'),
    ],
  },
  { route: 'Shift', state: 'first', steps: [tapButton('save'), tapButton('pos:noShift.action')] },
  {
    route: 'Shift',
    state: 'no-sales',
    steps: [
      fillInput('shifts:drawer.openingCash', '100.000'),
      tapButton('shifts:open.submit'),
      waitForLabel('shifts:open.startSelling'),
    ],
  },
  { route: 'Pos', steps: [tapButton('shifts:open.startSelling'), tapFirstRow(/^Haircut, /)] },
  { route: 'Payment' },
  { route: 'Receipt', steps: [confirmPayment()] },
  { route: 'Receipt', state: 'no-printer', steps: [tapLabel('printer:setUp')] },
  {
    route: 'CloseShift',
    state: 'short',
    steps: [
      openRoute('Shift'),
      tapButton('shifts:close.title'),
      fillInput('shifts:drawer.countedCash', '145.000'),
    ],
  },
  { route: 'CloseShift', state: 'confirmation', steps: [tapButton('shifts:close.title')] },
  { route: 'ShiftSummary', steps: [tapButton('shifts:close.title')] },
  { route: 'Reports' },
  { route: 'Import' },
  {
    route: 'Import',
    state: 'preview',
    steps: [chooseCsvFile('customers.csv', CUSTOMER_FILE), waitForLabel('imports:columns.title')],
  },
  {
    route: 'Import',
    state: 'result',
    steps: [
      tapButton('imports:customers.confirm', { count: 3, formattedCount: '3' }),
      waitForLabel('imports:result.title'),
    ],
  },
];
