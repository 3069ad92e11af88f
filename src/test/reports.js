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
