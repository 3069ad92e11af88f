import refundCases from '../../../test-cases/refund-cases.json';
import drawerCases from '../../../test-cases/refund-drawer-cases.json';
import { buildRefund, buildTransaction, buildTransactionLine } from '../../test/builders';
import { calculateDrawerCash, calculateShiftSummary } from '../shifts/shiftSummary';
import { calculateRefundAmount, countRefundableUnits } from './refunds';
import { calculateHandBackCash } from './voids';

test.each(refundCases)('$name', ({ input, expected }) => {
  const line = buildTransactionLine({ qty: input.qty, netAmount: input.netAmount });
  const sale = { refunds: [] };

  for (const qty of input.refundQuantities) {
    const amount = calculateRefundAmount(sale, line, qty);
    sale.refunds.push(
      buildRefund({ amount, lines: [{ lineId: line.id, qty, netAmount: amount }] }),
    );
  }

  expect(sale.refunds.map((refund) => refund.amount)).toEqual(expected);
});

test('the units of a voided refund can be refunded again', () => {
  const line = buildTransactionLine({ qty: 2 });
  const refund = buildRefund({ status: 'void', lines: [{ lineId: line.id, qty: 2 }] });

  expect(countRefundableUnits({ refunds: [refund] }, line)).toBe(2);
});

test.each(drawerCases)('$name', ({ input, expected }) => {
  const sale = buildTransaction(input.sale);
  const refund = buildRefund(input.refund);
  const isSaleVoided = refund.status === 'sale_voided';
  const cashRefund = refund.method === 'cash' ? refund.amount : 0;
  const voidedSaleMovements = [
    { direction: 'in', amount: calculateDrawerCash(sale) },
    { direction: 'out', amount: cashRefund + expected.handBackCashAmount },
  ].map((movement) => ({ ...movement, paymentPurpose: 'voided_sale' }));

  const summary = calculateShiftSummary({
    openingCash: 100_000,
    sales: [{ ...sale, status: isSaleVoided ? 'void' : 'paid' }],
    refunds: [refund],
    cashMovements: isSaleVoided ? voidedSaleMovements : [],
  });

  expect(summary).toMatchObject(expected.summary);
});

test.each(drawerCases.filter(({ input }) => input.refund.status === 'sale_voided'))(
  'the hand-back $name',
  ({ input, expected }) => {
    const refunds = [buildRefund({ ...input.refund, status: 'paid' })];

    expect(calculateHandBackCash(buildTransaction({ ...input.sale, refunds }))).toBe(
      expected.handBackCashAmount,
    );
  },
);
