import * as fc from 'fast-check';

import cases from '../../../test-cases/payment-cases.json';
import { calculatePayment, DEFAULT_PAYMENT_INPUT, suggestCashAmounts } from './payment';

const TIP = { amount: 10_000, barberId: 'dimas' };

function payTotal(total, input) {
  return calculatePayment(total, { ...DEFAULT_PAYMENT_INPUT, ...input });
}

test('defaults to exact cash', () => {
  expect(payTotal(63_000)).toMatchObject({
    method: 'cash',
    amountPaid: 63_000,
    change: 0,
    error: null,
  });
});

test('accepts a total of 0', () => {
  expect(payTotal(0)).toMatchObject({ amountPaid: 0, error: null });
});

test('takes the tip out of the change', () => {
  const payment = payTotal(50_000, { cashReceived: 100_000, tip: TIP });

  expect(payment).toMatchObject({ amountDue: 60_000, change: 40_000 });
});

test('ignores typed cash once the method is QRIS', () => {
  const payment = payTotal(50_000, { method: 'qris', cashReceived: 100_000 });

  expect(payment).toMatchObject({ amountPaid: 50_000, change: 0 });
});

test('ignores a split once the method is cash', () => {
  expect(payTotal(50_000, { isSplit: true, splitCashAmount: 20_000 }).splitCashAmount).toBe(0);
});

test('collects the tip of a split sale by the non-cash method', () => {
  const payment = payTotal(50_000, {
    method: 'qris',
    isSplit: true,
    splitCashAmount: 20_000,
    tip: TIP,
  });

  expect(payment).toMatchObject({
    amountPaid: 60_000,
    splitCashAmount: 20_000,
    nonCashAmount: 40_000,
  });
});

test.each([
  [49_999, 'cash_insufficient'],
  [0, 'cash_insufficient'],
  [NaN, 'cash_unreadable'],
  [1_000_000_001, 'amount_limit'],
])('rejects cashReceived=%d with %s', (cashReceived, expected) => {
  expect(payTotal(50_000, { cashReceived }).error).toBe(expected);
});

test.each([null, NaN, 0, 50_001])(
  'rejects splitCashAmount=%p on a total of 50,000',
  (splitCashAmount) => {
    const payment = payTotal(50_000, {
      method: 'transfer',
      isSplit: true,
      splitCashAmount,
      tip: TIP,
    });

    expect(payment.error).toBe('split_out_of_range');
  },
);

test.each(cases.splits)('checks $name as the server does', (testCase) => {
  const { method, total, tipAmount, splitCashAmount, expectedError } = testCase;

  const payment = payTotal(total, {
    method,
    isSplit: true,
    splitCashAmount,
    tip: { amount: tipAmount },
  });

  expect(payment.error).toBe(expectedError);
});

test('rejects a tip that takes the amount due past the limit', () => {
  expect(payTotal(1_000_000_000, { method: 'qris', tip: TIP }).error).toBe('amount_limit');
});

test('any accepted payment collects exactly the total plus the tip', () => {
  const amounts = fc.nat(300_000);
  const inputs = fc.record({
    method: fc.constantFrom('cash', 'transfer', 'qris'),
    cashReceived: fc.option(amounts),
    isSplit: fc.boolean(),
    splitCashAmount: fc.option(amounts),
    tip: fc.record({ amount: amounts }),
  });

  const property = fc.property(amounts, inputs, (total, input) => {
    const payment = calculatePayment(total, input);
    fc.pre(payment.error === null);
    const cashAmount =
      input.method === 'cash' ? payment.amountPaid - payment.change : payment.splitCashAmount;
    return payment.change >= 0 && cashAmount + payment.nonCashAmount === total + input.tip.amount;
  });

  fc.assert(property, { seed: 20_270_109, numRuns: 1_000 });
});

test.each([
  [63_000, [65_000, 70_000, 100_000]],
  [35_000, [40_000, 50_000, 100_000]],
  [50_000, [100_000]],
  [135_000, [140_000, 150_000, 200_000]],
  [100_000, []],
  [0, []],
])('suggests banknotes for %d: %j', (amountDue, expected) => {
  expect(suggestCashAmounts(amountDue)).toEqual(expected);
});
