import topUpCases from '../../../test-cases/top-up-cases.json';
import { BARBER, BRANCH, buildService, buildWageBalance } from '../../test/builders';
import { calculateTopUp, listWageOffers, listWagePayouts } from './wages';

const MONDAY = '2025-03-03';
const TUESDAY = '2025-03-04';
const HAIRCUT = buildService();
const ONE_HAIRCUT = { commission: 20_000, unpaidAmount: 20_000 };
const CLOCKED_IN = { dailyMinimum: 80_000, paysTopUp: true, lastClockIn: '2025-03-03T02:00:00Z' };

function buildEntry(type, record, fields) {
  return { id: `${type}-1`, type, status: 'pending', branchId: BRANCH.id, record, ...fields };
}

function buildSaleEntry({ businessDate = MONDAY, tipAmount = 0, ...fields } = {}) {
  const line = { serviceId: HAIRCUT.id, barberId: BARBER.id, qty: 1, commissionAmount: 20_000 };
  return buildEntry(
    'sale',
    { businessDate, lines: [line], tipAmount, tipBarberId: BARBER.id },
    fields,
  );
}

function buildPayoutEntry(amount, fields) {
  const payout = { category: 'wage_payout', staffId: BARBER.id, wageDate: MONDAY, amount };
  return buildEntry('cash_movement', payout, fields);
}

function getOffer(balanceFields, { entries = [], today = MONDAY, shiftDate = MONDAY } = {}) {
  const balances = [buildWageBalance({ businessDate: MONDAY, ...balanceFields })];
  const closing = { shift: { businessDate: shiftDate }, branch: BRANCH, today };
  return listWageOffers({ balances, entries, services: [HAIRCUT] }, closing)[0];
}

test.each(topUpCases)('calculates the top-up: $name', ({ input, expected }) => {
  expect(calculateTopUp(input.dailyMinimum, input.commission)).toBe(expected.topUp);
});

test('adds the commission and tip of a pending sale', () => {
  const offer = getOffer(ONE_HAIRCUT, { entries: [buildSaleEntry({ tipAmount: 5_000 })] });

  expect(offer).toMatchObject({ amount: 45_000, serviceCount: 1, tips: 5_000 });
});

test('counts a sale once when its response was lost but the balance includes it', () => {
  const entry = buildSaleEntry();

  expect(getOffer({ ...ONE_HAIRCUT, entryIds: [entry.id] }, { entries: [entry] }).amount).toBe(
    20_000,
  );
});

test('pays nothing for a rejected sale', () => {
  expect(getOffer({}, { entries: [buildSaleEntry({ status: 'failed' })] }).amount).toBe(0);
});

test.each(['pending', 'failed', 'synced'])(
  'subtracts a %s payout that was not pulled',
  (status) => {
    const entries = [buildPayoutEntry(15_000, { status })];

    expect(getOffer(ONE_HAIRCUT, { entries }).amount).toBe(5_000);
  },
);

test('subtracts a tip that was handed over during the day', () => {
  const payout = { category: 'tip_payout', staffId: BARBER.id, amount: 5_000 };
  const entries = [buildEntry('cash_movement', { ...payout, createdAt: '2025-03-02T18:00:00Z' })];

  expect(getOffer(ONE_HAIRCUT, { entries }).amount).toBe(15_000);
});

test('leaves the top-up optional while the barber is clocked in', () => {
  expect(getOffer({ ...ONE_HAIRCUT, ...CLOCKED_IN })).toMatchObject({
    amount: 20_000,
    optionalTopUp: 60_000,
  });
});

test('includes the top-up after the clock-out', () => {
  expect(getOffer({ ...ONE_HAIRCUT, ...CLOCKED_IN, isClockedOut: true }).amount).toBe(80_000);
});

test('offers nothing for a sale that a paid top-up already covers', () => {
  const entries = [buildPayoutEntry(80_000), buildSaleEntry()];

  expect(getOffer(CLOCKED_IN, { entries })).toMatchObject({ amount: 0, optionalTopUp: 0 });
});

test('includes the top-up after an offline clock-in and clock-out', () => {
  const record = {
    staffId: BARBER.id,
    branchId: BRANCH.id,
    businessDate: MONDAY,
    clockIn: CLOCKED_IN.lastClockIn,
  };
  const entries = [
    buildEntry('attendance', record),
    buildEntry('attendance', { ...record, clockOut: '2025-03-03T10:00:00Z' }),
  ];

  expect(getOffer({ dailyMinimum: 80_000 }, { entries }).amount).toBe(80_000);
});

test('offers no top-up without a clock-in', () => {
  expect(getOffer({ dailyMinimum: 80_000 })).toMatchObject({ amount: 0, optionalTopUp: 0 });
});

test('leaves the dates before the shift to the payslip', () => {
  expect(getOffer(ONE_HAIRCUT, { today: TUESDAY, shiftDate: TUESDAY }).amount).toBe(0);
});

describe('a shift that runs past midnight offline', () => {
  const offer = getOffer(CLOCKED_IN, {
    entries: [buildSaleEntry({ businessDate: TUESDAY })],
    today: TUESDAY,
  });

  test('pays each date separately, with the top-up of the date that has ended', () => {
    expect(listWagePayouts(offer)).toMatchObject([
      { wageDate: MONDAY, amount: 80_000 },
      { wageDate: TUESDAY, amount: 20_000 },
    ]);
  });

  test('applies a partial payment to the oldest date first', () => {
    expect(listWagePayouts(offer, { maxAmount: 85_000 })).toMatchObject([
      { amount: 80_000 },
      { amount: 5_000 },
    ]);
  });
});
