import {
  openRoute,
  scrollToEnd,
  signInAsDemoAdmin,
  tapButton,
  tapFirstRow,
  tapLabel,
} from '../steps';

const openLine = (line) => (app) =>
  tapFirstRow(new RegExp(`^${app.t(`profit:lines.${line}`)}: `))(app);
const openExpense = (kind) => (app) =>
  tapFirstRow(new RegExp(app.t(`profit:expenses.${kind}`)))(app);

export const PROFIT_SCENARIO = [
  {
    route: 'Reports',
    state: 'profit',
    steps: [signInAsDemoAdmin(), tapLabel('reports:views.profit')],
  },
  { route: 'Reports', state: 'profit-end', steps: [scrollToEnd()] },
  { route: 'Reports', state: 'team-pay', steps: [openLine('teamPayTotal')] },
  {
    route: 'Reports',
    state: 'product-cost',
    steps: [tapButton('close'), openLine('productCostTotal')],
  },
  { route: 'Expenses', steps: [openRoute('Expenses')] },
  { route: 'Expenses', state: 'drawer', steps: [openExpense('drawer')] },
  { route: 'ExpenseForm', state: 'monthly', steps: [tapButton('close'), openExpense('monthly')] },
  { route: 'ExpenseForm', steps: [openRoute('ExpenseForm')] },
  { route: 'FeeRates', steps: [openRoute('FeeRates')] },
];
