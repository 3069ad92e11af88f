import {
  confirmPayment,
  fillInput,
  openRoute,
  scrollToEnd,
  signInToDemo,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapText,
} from '../steps';

const SALE = [
  { route: 'Cart', state: 'empty' },
  {
    route: 'Pos',
    state: 'no-results',
    steps: [openRoute('Pos'), fillInput('pos:grid.search', 'Perm')],
  },
  {
    route: 'Pos',
    steps: [
      openRoute('Pos'),
      tapText('Dimas'),
      tapFirstRow(/^Haircut, /),
      tapFirstRow(/^Beard trim, /),
    ],
  },
  { route: 'Cart', state: 'customer-picker', steps: [openRoute('Cart'), tapLabel('walkIn')] },
  { route: 'Cart', state: 'quick-add', steps: [tapLabel('customers:newCustomer')] },
  {
    route: 'Cart',
    state: 'points',
    steps: [
      openRoute('Cart'),
      tapLabel('walkIn'),
      fillInput('customers:search', 'Budi'),
      tapText('Budi Santoso'),
      tapLabel('pos:points.title'),
    ],
  },
  {
    route: 'Cart',
    state: 'discount',
    steps: [
      tapButton('close'),
      tapLabel('pos:discount.title'),
      fillInput('pos:discount.amountLabel', '10.000'),
    ],
  },
  {
    route: 'Cart',
    state: 'voucher',
    steps: [
      tapButton('apply'),
      tapLabel('pos:voucher.title'),
      fillInput('pos:voucher.label', 'HEMAT10'),
    ],
  },
  { route: 'Cart', steps: [tapButton('apply')] },
  { route: 'Payment', state: 'qris', steps: [openRoute('Payment'), tapLabel('methods.qris')] },
  { route: 'Payment', state: 'tip', steps: [tapLabel('pos:tip.add')] },
  { route: 'Payment', steps: [tapButton('close'), tapLabel('methods.cash'), tapText('100.000')] },
  { route: 'Receipt', steps: [confirmPayment()] },
];

const QUEUE = [
  { route: 'Queue' },
  { route: 'Queue', state: 'ticket', steps: [tapText('Budi Santoso')] },
  { route: 'Queue', state: 'barber-picker', steps: [tapLabel('queue:actions.changeBarber')] },
  { route: 'QueueTicketForm' },
];

const CUSTOMERS = [
  { route: 'Customers' },
  {
    route: 'Customers',
    state: 'absent',
    steps: [tapLabel('customers:filters.absent', { dayCount: 30 })],
  },
  {
    route: 'Customers',
    state: 'no-results',
    steps: [openRoute('Customers'), fillInput('customers:search', 'Zulkifli')],
  },
  {
    route: 'CustomerDetail',
    steps: [fillInput('customers:search', 'Budi'), tapText('Budi Santoso')],
    tablet: { route: 'Customers' },
  },
  { route: 'CustomerDetail', state: 'end', steps: [scrollToEnd()], tablet: { route: 'Customers' } },
  {
    route: 'CustomerDetail',
    state: 'message',
    steps: [tapButton('customers:message.open', { name: 'Budi Santoso' })],
    tablet: { route: 'Customers' },
  },
  { route: 'CustomerForm', steps: [tapButton('close'), tapButton('edit')] },
];

const SHIFT = [
  { route: 'Shift' },
  { route: 'Shift', state: 'commission', steps: [tapLabel('shifts:commission.title')] },
  { route: 'CloseShift', steps: [tapButton('close'), tapButton('shifts:close.title')] },
  { route: 'CashMovementForm', steps: [openRoute('CashMovementForm', { direction: 'out' })] },
  { route: 'Transactions' },
];

const DEVICE = [
  { route: 'More' },
  { route: 'More', state: 'language', steps: [tapLabel('account:language.title')] },
  { route: 'SyncStatus' },
  { route: 'ChangePassword' },
  { route: 'Printer', state: 'unpaired' },
  { route: 'Printer', state: 'scan', steps: [tapButton('printer:search')] },
  { route: 'Printer', steps: [tapText('RPP02N')] },
];

export const CASHIER_SCENARIO = [
  { route: 'Pos', state: 'empty-cart', steps: [signInToDemo('cashier')] },
  ...DEVICE,
  ...SALE,
  ...QUEUE,
  ...CUSTOMERS,
  ...SHIFT,
];
