import { BARBER, BRANCH } from './builders';

const NO_RATES = { monthlyBasePay: 0, dailyAllowance: 0, dailyMinimum: 0 };

export const PAY_SETTINGS = {
  isPaidDaily: false,
  employedFrom: null,
  employedTo: null,
  advanceInstalment: null,
};

export const VOIDED_SALE = {
  id: 'sale-1',
  receiptNo: 'B1-20250303-0007',
  branchId: BRANCH.id,
  createdAt: '2025-03-03T07:32:00Z',
  voidedAt: '2025-04-02T03:00:00Z',
  voidedByName: 'Raka',
  voidReason: 'Charged twice',
  lines: [{ name: 'Haircut', qty: 1, commissionAmount: 20_000 }],
  tipAmount: 5_000,
};

export const PAY_CORRECTION = {
  id: 'correction-1',
  balance: 'commission',
  cause: 'barber_changed',
  amount: -20_000,
  receiptNo: 'B1-20250303-0007',
  itemName: 'Haircut',
  payslipId: null,
};

export function buildPaySummary(fields) {
  return {
    commissionBalance: 0,
    tipBalance: 0,
    advanceBalance: 0,
    netBalance: 0,
    topUpBalance: 0,
    wagePayoutBalance: 0,
    rates: NO_RATES,
    rateHistory: [],
    settings: PAY_SETTINGS,
    voidedSales: [],
    unpaidPeriods: [],
    paidThrough: null,
    draftId: null,
    ...fields,
  };
}

export function buildDraft({ breakdown, ...fields } = {}) {
  return {
    id: 'payslip-1',
    staffId: BARBER.id,
    staffName: BARBER.name,
    status: 'draft',
    periodFrom: '2025-03-01',
    periodTo: '2025-03-31',
    netPay: null,
    paidAt: null,
    paidByName: null,
    adjustments: [],
    corrections: [],
    voidedSales: [],
    earlierAmounts: null,
    earlierPay: null,
    laterAdvances: 0,
    deductsAllAdvances: false,
    shiftId: null,
    breakdown: {
      ...NO_RATES,
      commission: 500_000,
      earlierCommission: 0,
      voidedCommission: 0,
      tips: 0,
      voidedTips: 0,
      tipPayouts: 0,
      wagePayouts: 0,
      advances: 0,
      deferredAdvances: 0,
      topUp: 0,
      topUpDayCount: 0,
      earlierTopUp: 0,
      hasBasePayChange: false,
      broughtForward: 0,
      basePay: 0,
      basePayDayCount: 0,
      allowance: 0,
      allowanceDayCount: 0,
      netPay: 500_000,
      carriedForward: 0,
      ...breakdown,
    },
    ...fields,
  };
}

export function buildPaidPayslip(fields) {
  const draft = buildDraft(fields);
  return {
    ...draft,
    status: 'paid',
    netPay: draft.breakdown.netPay,
    paidAt: '2025-03-31T18:00:00Z',
    paidByName: 'Raka',
  };
}

/** Returns the routes that the screen of `payslip` reads. */
export function buildPayslipStubs(payslip, { summary, openShifts = [] } = {}) {
  return {
    'GET /payslips/:id': payslip,
    'GET /staff/:id/pay': buildPaySummary(summary),
    'GET /shifts': { items: openShifts, nextCursor: null },
  };
}
