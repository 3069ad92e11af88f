// Corrections in the course of a day. Nothing here is saved, so other scenarios see no change.
import { addDaysToDate, DEFAULT_TIME_ZONE, getBusinessDate } from '../../../src/domain/dates';
import {
  fillInput,
  openRoute,
  scrollToEnd,
  signInToDemo,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapText,
  waitForLabel,
} from '../steps';

const YESTERDAY = addDaysToDate(getBusinessDate(new Date(), DEFAULT_TIME_ZONE), -1);

/** Adds the fields that `getChanges(body)` returns to each response of `GET pathname`. */
function changeResponses(pathname, getChanges) {
  return ({ page }) =>
    page.route(
      (url) => url.pathname === pathname,
      async (route) => {
        const response = await route.fetch();
        const body = await response.json();
        await route.fulfill({ response, json: { ...body, ...getChanges(body) } });
      },
    );
}

const backdateLastTicket = changeResponses('/sync', ({ queue }) => {
  const lastTicket = queue.findLast((ticket) => ticket.status === 'waiting');
  return {
    queue: queue.map((ticket) => (ticket === lastTicket ? { ...ticket, date: YESTERDAY } : ticket)),
  };
});

const backdateClockIn = changeResponses('/attendance/summary', ({ openRecord }) => ({
  openRecord: { ...openRecord, businessDate: YESTERDAY, clockIn: `${YESTERDAY}T17:00:00+07:00` },
}));

const turnOnSplit = ({ page, t }) =>
  page.getByRole('switch', { name: t('pos:payment.split') }).tap();

const restoreResponses = ({ page }) => page.unrouteAll({ behavior: 'wait' });

export const CASHIER_FIXES_SCENARIO = [
  {
    route: 'Queue',
    state: 'earlier-ticket',
    steps: [backdateLastTicket, signInToDemo('cashier'), tapLabel('queue:title')],
  },
  {
    route: 'MyAttendance',
    state: 'next-morning',
    steps: [backdateClockIn, openRoute('MyAttendance')],
  },
  {
    route: 'Pos',
    state: 'who-served',
    steps: [
      restoreResponses,
      openRoute('Pos'),
      tapText('Dimas'),
      tapFirstRow(/^Haircut, /),
      tapFirstRow(/^Beard trim, /),
      tapText('Rizky'),
      tapButton('pos:pay'),
    ],
  },
  {
    route: 'Payment',
    state: 'lines',
    steps: [tapLabel('pos:whoServed.keep'), tapLabel('methods.qris')],
  },
  { route: 'Payment', state: 'line-barber', steps: [tapText('Dimas')] },
  {
    route: 'Payment',
    state: 'tip-by-transfer',
    steps: [
      tapText('Rizky'),
      tapLabel('pos:tip.add'),
      fillInput('pos:tip.amount', '20.000'),
      tapText('Rizky'),
      tapButton('apply'),
      tapLabel('methods.transfer'),
      turnOnSplit,
      fillInput('pos:payment.splitLabel', '80.000'),
    ],
  },
];

export const ADMIN_FIXES_SCENARIO = [
  {
    route: 'Customers',
    steps: [
      signInToDemo('admin'),
      tapText('Kemang'),
      waitForLabel('reports:views.sales'),
      openRoute('Customers'),
      fillInput('customers:search', 'Budi'),
    ],
  },
  { route: 'CustomerDetail', state: 'end', steps: [tapText('Budi Santoso'), scrollToEnd()] },
  { route: 'CustomerDetail', state: 'duplicates', steps: [tapLabel('customers:merge.action')] },
  { route: 'CustomerDetail', state: 'merge', steps: [tapText('Pak Budi')] },
  {
    route: 'Transactions',
    state: 'search',
    steps: [openRoute('Transactions'), fillInput('transactions:search', 'santoso')],
  },
  {
    route: 'Transactions',
    state: 'staff-filters',
    steps: [tapButton('transactions:filter.title'), tapText('Dimas')],
  },
  {
    route: 'AttendanceLog',
    state: 'person',
    steps: [
      openRoute('AttendanceLog'),
      tapLabel('attendance:person.everyone'),
      fillInput('search', 'Dimas'),
      tapText('Dimas'),
    ],
  },
  { route: 'AttendanceForm', steps: [tapButton('attendance:missedDay.title')] },
];
