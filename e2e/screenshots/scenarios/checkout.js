/** A bill with two barbers, a tip and a split payment. It is never confirmed. */
import {
  fillInput,
  signInToDemo,
  tapButton,
  tapFirstRow,
  tapLabel,
  tapPay,
  tapText,
} from '../steps';

const turnOnSplit = ({ page, t }) =>
  page.getByRole('switch', { name: t('pos:payment.split') }).tap();

export const CHECKOUT_SCENARIO = [
  {
    route: 'Pos',
    state: 'who-served',
    steps: [
      signInToDemo('cashier'),
      tapText('Dimas'),
      tapFirstRow(/^Haircut, /),
      tapFirstRow(/^Beard trim, /),
      tapText('Rizky'),
      tapPay(),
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
