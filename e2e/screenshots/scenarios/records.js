/** An Admin searches and filters the demo shop's records, and saves nothing. */
import {
  fillInput,
  openRoute,
  scrollToEnd,
  signInAsDemoAdmin,
  tapButton,
  tapLabel,
  tapText,
} from '../steps';

export const RECORDS_SCENARIO = [
  {
    route: 'Customers',
    steps: [signInAsDemoAdmin(), openRoute('Customers'), fillInput('customers:search', 'Budi')],
  },
  {
    route: 'CustomerDetail',
    state: 'end',
    steps: [tapText('Budi Santoso'), scrollToEnd()],
    tablet: { route: 'Customers' },
  },
  {
    route: 'CustomerDetail',
    state: 'duplicates',
    steps: [tapLabel('customers:merge.action')],
    tablet: { route: 'Customers' },
  },
  {
    route: 'CustomerDetail',
    state: 'merge',
    steps: [tapText('Pak Budi')],
    tablet: { route: 'Customers' },
  },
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
