import { screen } from '@testing-library/react-native';

import { buildTransaction, buildTransactionLine } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderShiftScreen } from '../../../../test/shifts';
import { TransactionDetailScreen } from '../TransactionDetail';
import { TransactionsScreen } from '.';

const MARKED_SALE = buildTransaction({
  hasOutdatedPrice: true,
  lines: [buildTransactionLine({ missedPrice: 90_000 }), buildTransactionLine({ name: 'Shave' })],
});
const OPTIONS = {
  role: 'admin',
  stubs: {
    'GET /transactions': { items: [MARKED_SALE], nextCursor: null },
    'GET /transactions/:id': MARKED_SALE,
  },
};

test('the list marks a sale at an old price', async () => {
  await renderShiftScreen(TransactionsScreen, OPTIONS);

  expect(await screen.findByText('Old price')).toBeOnTheScreen();
});

test('the filter requests only the sales at an old price', async () => {
  const { server } = await renderShiftScreen(TransactionsScreen, OPTIONS);

  await pressButton('Filter');
  await pressControl('radio', 'Old price');

  expect(server.getRequests('GET /transactions').at(-1).query.outdatedPriceOnly).toBeTruthy();
});

test('the detail names only the line at an old price, with both prices', async () => {
  await renderShiftScreen(TransactionDetailScreen, {
    ...OPTIONS,
    params: { transactionId: MARKED_SALE.id },
  });

  expect(
    await screen.findByText('Haircut was charged Rp50.000. Its price then was Rp90.000.'),
  ).toBeOnTheScreen();
});
