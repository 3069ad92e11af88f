import * as fc from 'fast-check';

import pricingCases from '../../../test-cases/pricing-cases.json';
import { buildService, buildVoucher } from '../../test/builders';
import { calculatePointsEarned, findPointsError } from '../customers/points';
import { findVoucherError } from '../customers/vouchers';
import { calculateDiscount, calculateTotals, getBranchPrice } from './pricing';

const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 1_000 };

function priceCase({ loyalty, customer, pointsRedeemed = 0, voucher, ...cart }) {
  const { totalBeforePoints, ...totals } = calculateTotals({
    ...cart,
    ...loyalty,
    voucher,
    pointsRedeemed,
  });
  const voucherError =
    voucher &&
    findVoucherError(buildVoucher(voucher), {
      subtotal: totals.subtotal,
      businessDate: '2027-01-09',
    });
  const error =
    voucherError ??
    findPointsError(pointsRedeemed, { ...loyalty, customer, totalBeforePoints, isOnline: true });
  if (error) return { error };
  return { ...totals, pointsEarned: calculatePointsEarned({ ...loyalty, ...totals, customer }) };
}

describe('shared pricing cases', () => {
  test.each(pricingCases)('$name', ({ input, expected }) => {
    // commission.test.js checks these two.
    const { netAmounts, commissionAmounts, ...expectedResult } = expected;

    expect(priceCase(input)).toEqual(expectedResult);
  });
});

describe('for any cart', () => {
  const basisPoints = fc.nat(10_000);
  const discounts = fc.option(
    fc.oneof(
      fc.record({ kind: fc.constant('amount'), value: fc.nat(20_000_000) }),
      fc.record({ kind: fc.constant('percent'), value: basisPoints.map((value) => value / 100) }),
    ),
  );
  const lines = fc.record({ unitPrice: fc.nat(1_000_000), qty: fc.integer({ min: 1, max: 20 }) });
  const anyTotals = fc
    .record({
      lines: fc.array(lines, { minLength: 1 }),
      manualDiscount: discounts,
      voucher: discounts,
      pointsRedeemed: fc.nat(5_000),
      pointValue: fc.nat(1_000),
    })
    .map(calculateTotals);

  test('every amount is a whole number of rupiah, 0 or more', () => {
    const property = fc.property(anyTotals, (totals) =>
      Object.values(totals).every((amount) => Number.isSafeInteger(amount) && amount >= 0),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the subtotal minus the discounts equals the total', () => {
    const property = fc.property(anyTotals, (totals) => {
      const discountTotal = totals.manualDiscount + totals.voucherDiscount + totals.pointsDiscount;
      return totals.subtotal - discountTotal === totals.total;
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a percent discount matches exact integer arithmetic', () => {
    const property = fc.property(fc.nat(1_000_000_000), basisPoints, (amount, rate) => {
      const expected = (BigInt(amount) * BigInt(rate) + 5_000n) / 10_000n;
      return calculateDiscount(amount, { kind: 'percent', value: rate / 100 }) === Number(expected);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getBranchPrice', () => {
  const service = buildService({
    price: 50_000,
    branchPrices: [
      { branchId: 'bali', price: 75_000 },
      { branchId: 'academy', price: 0 },
    ],
  });

  test.each([
    ["returns the branch's override", 'bali', 75_000],
    ['treats an override of 0 as set', 'academy', 0],
    ['falls back to the standard price', 'kemang', 50_000],
  ])('%s', (_name, branchId, expected) => {
    expect(getBranchPrice(service, branchId)).toBe(expected);
  });
});
