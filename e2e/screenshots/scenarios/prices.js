import {
  fillInput,
  openRoute,
  scrollToLabel,
  signInAsDemoAdmin,
  signInToDemo,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapText,
} from '../steps';

/** Fills a cart, and sells nothing. */
export const PRICES_SCENARIO = [
  {
    route: 'Pos',
    state: 'senior',
    steps: [signInToDemo('cashier'), tapText('Rizky')],
  },
  {
    route: 'Pos',
    state: 'open-price',
    steps: [
      fillInput('pos:grid.search', 'colour'),
      tapFirstRow(/^Hair colour/),
      tapText('170.000'),
    ],
  },
  {
    route: 'Cart',
    state: 'open-price',
    steps: [tapButton('pos:openPrice.add'), openRoute('Cart')],
  },
];

/** Opens the forms, and saves nothing. */
export const TERMS_SCENARIO = [
  {
    route: 'Services',
    state: 'terms',
    steps: [signInAsDemoAdmin(), openRoute('Services')],
  },
  { route: 'ServiceForm', state: 'rupiah', steps: [tapText('Buzz cut')] },
  {
    route: 'ServiceForm',
    state: 'per-barber',
    steps: [
      openRoute('Services'),
      fillInput('services:search', 'fade'),
      tapText('Skin fade'),
      tapLabel('services:options.title'),
      scrollToLabel('services:options.title'),
    ],
  },
  { route: 'ServiceForm', state: 'barber-terms', steps: [tapText('Rizky')] },
  {
    route: 'ServiceForm',
    state: 'cost',
    steps: [openRoute('Services'), fillInput('services:search', 'pomade'), tapText('Matte pomade')],
  },
  {
    route: 'StaffForm',
    state: 'override',
    steps: [openRoute('Staff'), tapText('Rizky'), scrollToLabel('staff:form.commission')],
  },
];
