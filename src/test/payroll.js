import { BARBER } from './builders';

const NO_RATES = { monthlyBasePay: 0, dailyAllowance: 0 };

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
    rates: NO_RATES,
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
    breakdown: {
      ...NO_RATES,
      commission: 500_000,
      earlierCommission: 0,
      voidedCommission: 0,
      tips: 0,
      voidedTips: 0,
      tipPayouts: 0,
      advances: 0,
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
