import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRefund } from '../../../../test/builders';
import { renderSaleScreen, SALE } from '../../../../test/corrections';
import { fillFields, pressButton } from '../../../../test/interactions';
import { RefundReceiptScreen } from '.';

const REFUND = buildRefund({ transactionId: SALE.id, amount: 45_000, pointsReversed: 4 });
const VOIDED_REFUND = { ...REFUND, status: 'void', voidedByName: 'Wulan', voidReason: 'Mistake' };

function voidStoredRefund({ server }) {
  server.saveRecord('transactions', { ...SALE, revision: 2, refunds: [VOIDED_REFUND] });
  return VOIDED_REFUND;
}

function renderRefund(refund, options) {
  return renderSaleScreen(
    RefundReceiptScreen,
    { ...SALE, revision: 1, refunds: [refund] },
    {
      params: { refundId: refund.id },
      stubs: { 'POST /refunds/:id/void': voidStoredRefund },
      ...options,
    },
  );
}

test("numbers the receipt after the sale's", async () => {
  await renderRefund(REFUND);

  expect(await screen.findByText(`${SALE.receiptNo}-R1`)).toBeOnTheScreen();
});

test.each([
  ['shows', REFUND, 1],
  ['after a void, omits', VOIDED_REFUND, 0],
])('%s the points that were taken back', async (_description, refund, expected) => {
  await renderRefund(refund);

  await screen.findByText('REFUNDED');
  expect(screen.queryAllByText('Points taken back')).toHaveLength(expected);
});

test('an Admin voids the refund', async () => {
  await renderRefund(REFUND);

  await pressButton('Void refund');
  await fillFields({ Reason: 'Mistake' });
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Void refund' }).at(-1)),
  );

  expect(await screen.findByText('Refund voided by Wulan')).toBeOnTheScreen();
});

test('a cashier cannot void the refund', async () => {
  await renderRefund(REFUND, { role: 'cashier' });

  await screen.findByLabelText('Paid back in cash: Rp45.000');
  expect(screen.queryByRole('button', { name: 'Void refund' })).toBeNull();
});
