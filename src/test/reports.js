import { addDaysToDate } from '../domain/dates';
import { BARBER, BRANCH, CASHIER } from './builders';

const SALES = { salesTotal: 560_000, transactionCount: 8 };
const NO_SALES = { salesTotal: 0, transactionCount: 0 };

/** Returns the report of 3 to 9 March 2025, whose sales are all on the first day at 14:00. */
export function buildReport(overrides) {
  const totals = {
    ...SALES,
    fromDate: '2025-03-03',
    toDate: '2025-03-09',
    averageSale: 70_000,
    discountTotal: 15_000,
    commissionTotal: 190_000,
    tipTotal: 10_000,
    voidTotal: 50_000,
    refundCount: 0,
    refundTotal: 0,
  };
  return {
    ...totals,
    previousPeriod: {
      ...totals,
      fromDate: '2025-02-24',
      toDate: '2025-03-02',
      salesTotal: 500_000,
    },
    bucketSize: 'day',
    salesOverTime: Array.from({ length: 7 }, (_, index) => ({
      startDate: addDaysToDate(totals.fromDate, index),
      hour: null,
      ...(index === 0 ? SALES : NO_SALES),
    })),
    salesByHour: Array.from({ length: 24 }, (_, hour) => ({
      hour,
      ...(hour === 14 ? SALES : NO_SALES),
    })),
    topServices: [{ serviceId: 'haircut', name: 'Haircut', qty: 9, salesTotal: 475_000 }],
    salesByBarber: [
      {
        barberId: BARBER.id,
        name: 'Dimas',
        salesTotal: 475_000,
        commissionTotal: 190_000,
        tipTotal: 10_000,
      },
      { barberId: null, name: null, salesTotal: 85_000, commissionTotal: 0, tipTotal: 0 },
    ],
    salesByBranch: [{ branchId: BRANCH.id, name: BRANCH.name, ...SALES }],
    salesByMethod: [
      { method: 'cash', salesTotal: 400_000 },
      { method: 'qris', salesTotal: 160_000 },
      { method: 'transfer', salesTotal: 0 },
    ],
    salesByCashier: [
      {
        ...SALES,
        cashierId: CASHIER.id,
        name: 'Sari',
        manualDiscountCount: 3,
        manualDiscountTotal: 15_000,
        voidCount: 1,
        voidTotal: 50_000,
      },
    ],
    cashMovements: [{ category: 'expense', direction: 'out', movementCount: 2, amount: 25_000 }],
    ...overrides,
  };
}

/** Returns an open flag on a sale with a 40,000 discount. */
export function buildActivityEvent(overrides) {
  return {
    id: 'event-1',
    type: 'large_discount',
    staffId: CASHIER.id,
    staffName: CASHIER.name,
    branchId: BRANCH.id,
    shiftId: 'shift-1',
    recordType: 'sale',
    recordId: 'sale-1',
    recordName: 'B1-20250308-0007',
    amount: 40_000,
    reason: null,
    changes: [],
    flag: { status: 'open', dismissedByName: null },
    businessDate: '2025-03-08',
    createdAt: '2025-03-08T07:00:00Z',
    ...overrides,
  };
}

/** Returns Saturday 8 March 2025 at 15:00, with one branch. */
export function buildToday({ branch, ...overrides } = {}) {
  const clockIn = '2025-03-08T01:55:00Z';
  return {
    ...SALES,
    asOf: '2025-03-08T08:00:00Z',
    businessDate: '2025-03-08',
    lastWeekSalesTotal: 500_000,
    hours: [{ hour: 14, salesTotal: SALES.salesTotal, lastWeekSalesTotal: 500_000 }],
    branches: [
      {
        ...SALES,
        branchId: BRANCH.id,
        name: BRANCH.name,
        presentStaff: [{ staffId: BARBER.id, name: 'Dimas', performsServices: true, clockIn }],
        waitingCount: 2,
        inServiceCount: 1,
        lastSyncedAt: '2025-03-08T06:40:00Z',
        isSyncOld: false,
        ...branch,
      },
    ],
    flagCount: 0,
    latestFlags: [],
    ...overrides,
  };
}
