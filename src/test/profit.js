import { BARBER, BRANCH, createSequentialId } from './builders';

const NO_LINES = {
  salesTotal: 0,
  teamPayTotal: 0,
  productCostTotal: 0,
  expenseTotal: 0,
  feeTotal: 0,
  profit: 0,
};

export function buildStaffPay(fields) {
  const amounts = { commission: 0, basePay: 0, allowance: 0, topUp: 0, adjustments: 0, total: 0 };
  return { staffId: createSequentialId(), name: BARBER.name, ...amounts, ...fields };
}

/** Returns a December with 10,000,000 of net sales and 2,450,000 of profit in two branches. */
export function buildProfitReport(fields) {
  return {
    fromDate: '2026-12-01',
    toDate: '2026-12-31',
    salesTotal: 10_000_000,
    teamPayTotal: 4_000_000,
    productCostTotal: 500_000,
    expenseTotal: 3_000_000,
    feeTotal: 50_000,
    profit: 2_450_000,
    branches: [
      {
        ...NO_LINES,
        branchId: BRANCH.id,
        name: 'Kemang',
        salesTotal: 6_000_000,
        profit: 2_000_000,
      },
      {
        ...NO_LINES,
        branchId: createSequentialId(),
        name: 'Denpasar',
        salesTotal: 4_000_000,
        profit: 750_000,
      },
    ],
    shared: { ...NO_LINES, expenseTotal: 300_000, profit: -300_000 },
    salesAndFees: {
      salesTotal: 10_000_000,
      discountTotal: 200_000,
      refundTotal: 85_000,
      qrisTotal: 0,
      salesTax: 50_000,
      qrisFee: 0,
    },
    teamPay: [buildStaffPay({ commission: 3_400_000, basePay: 600_000, total: 4_000_000 })],
    suspectedWages: [],
    productCosts: [
      {
        serviceId: createSequentialId(),
        name: 'Pomade',
        qty: 10,
        salesTotal: 850_000,
        costTotal: 500_000,
        hasCost: true,
      },
    ],
    expenses: [{ category: 'rent', amount: 3_000_000 }],
    ...fields,
  };
}

export function buildExpense(fields) {
  return {
    id: createSequentialId(),
    branchId: BRANCH.id,
    date: '2027-01-05',
    category: 'rent',
    amount: 3_000_000,
    note: '',
    repeatsMonthly: false,
    isRepeat: false,
    createdAt: '2027-01-05T02:00:00Z',
    shiftId: null,
    ...fields,
  };
}
