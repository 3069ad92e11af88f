import summaryCases from '../../../test-cases/shift-summary-cases.json';
import {
  buildCashMovement,
  buildShift,
  buildTransaction,
  buildTransactionLine,
} from '../../test/builders';
import {
  buildLocalShiftDetail,
  calculateCashDifference,
  calculateShiftSummary,
} from './shiftSummary';

const SHIFT = buildShift({ openingCash: 100_000, syncStatus: 'synced' });
const FAILED_SALE = buildTransaction({ total: 50_000, syncStatus: 'failed' });

function buildDetail(records) {
  return buildLocalShiftDetail({
    shift: SHIFT,
    sales: [],
    cashMovements: [],
    reviews: [],
    ...records,
  });
}

function buildCommissionSale(barberName, commissionAmount, fields) {
  const line = buildTransactionLine({ barberId: barberName, barberName, commissionAmount });
  return buildTransaction({ lines: [line], syncStatus: 'synced', ...fields });
}

test.each(summaryCases)('$name', ({ input, expected }) => {
  expect(calculateShiftSummary(input)).toEqual(expected);
});

test('gives no difference for a count that is not a number', () => {
  expect(calculateCashDifference(NaN, 100_000)).toBeNull();
});

test('leaves failed sales and failed cash movements out of expected cash', () => {
  const cashMovements = [buildCashMovement({ amount: 20_000, syncStatus: 'failed' })];

  const { summary } = buildDetail({ sales: [FAILED_SALE], cashMovements });

  expect(summary.expectedCash).toBe(100_000);
});

test("keeps the server's summary of a closed shift", () => {
  const shift = { ...SHIFT, status: 'closed', summary: { salesTotal: 80_000 } };

  expect(buildDetail({ shift }).summary).toEqual({ salesTotal: 80_000 });
});

describe('commissions', () => {
  test('are summed by barber, highest first', () => {
    const sales = [
      buildCommissionSale('Agus', 20_000),
      buildCommissionSale('Dimas', 12_000),
      buildCommissionSale('Dimas', 12_000),
    ];

    expect(buildDetail({ sales }).summary.commissions).toMatchObject([
      { name: 'Dimas', amount: 24_000 },
      { name: 'Agus', amount: 20_000 },
    ]);
  });

  test.each([
    ['a voided sale', buildCommissionSale('Agus', 20_000, { status: 'void' })],
    ['a line without a barber', buildCommissionSale(null, 0)],
  ])('leave out %s', (_description, sale) => {
    expect(buildDetail({ sales: [sale] }).summary.commissions).toEqual([]);
  });

  test('include a pending sale', () => {
    const sales = [buildCommissionSale('Agus', 20_000, { syncStatus: 'pending' })];

    expect(buildDetail({ sales }).summary.commissions).toMatchObject([{ amount: 20_000 }]);
  });

  test('are null while the commission of a pending sale is unknown', () => {
    const sales = [buildCommissionSale('Agus', null, { syncStatus: 'pending' })];

    expect(buildDetail({ sales }).summary.commissions).toBeNull();
  });
});
