import {
  addDaysToDate,
  countDays,
  DEFAULT_TIME_ZONE,
  getBusinessDate,
} from '../../src/domain/dates';
import { sumBy } from '../../src/domain/money';
import { HttpResponse } from './http';

/** The real server computes these in SQL. Here they stay empty. */
const BREAKDOWNS = {
  salesOverTime: [],
  salesByHour: [],
  topServices: [],
  salesByBarber: [],
  salesByBranch: [],
  salesByMethod: [],
  salesByCashier: [],
  cashMovements: [],
};

function listRecords(server, collection, { from, to, branch }, status) {
  return server
    .getRecords(collection)
    .filter((record) => record.status === status && (!branch || record.branchId === branch))
    .filter((record) => from <= record.businessDate && record.businessDate <= to);
}

function listSales(server, query, status) {
  return listRecords(server, 'transactions', query, status);
}

function calculatePeriodTotals(server, query) {
  const sales = listSales(server, query, 'paid');
  const lines = sales.flatMap((sale) => sale.lines);
  const salesTotal = sumBy(sales, (sale) => sale.total);
  const refunds = listRecords(server, 'refunds', query, 'paid');
  const refundTotal = sumBy(refunds, (refund) => refund.amount);
  return {
    fromDate: query.from,
    toDate: query.to,
    salesTotal: salesTotal - refundTotal,
    refundCount: refunds.length,
    refundTotal,
    transactionCount: sales.length,
    averageSale: Math.round(salesTotal / Math.max(sales.length, 1)),
    discountTotal: sumBy(sales, (sale) => sale.subtotal - sale.total),
    commissionTotal: sumBy(lines, (line) => line.commissionAmount),
    tipTotal: sumBy(sales, (sale) => sale.tipAmount),
    voidTotal: sumBy(listSales(server, query, 'void'), (sale) => sale.total),
  };
}

function getReport({ server, query }) {
  const previousRange = {
    from: addDaysToDate(query.from, -countDays(query.from, query.to)),
    to: addDaysToDate(query.from, -1),
  };
  return {
    ...calculatePeriodTotals(server, query),
    previousPeriod: calculatePeriodTotals(server, { ...query, ...previousRange }),
    bucketSize: 'day',
    ...BREAKDOWNS,
  };
}

function getToday({ server, query }) {
  const asOf = new Date().toISOString();
  const businessDate = getBusinessDate(asOf, DEFAULT_TIME_ZONE);
  const totals = calculatePeriodTotals(server, { ...query, from: businessDate, to: businessDate });
  return {
    asOf,
    businessDate,
    salesTotal: totals.salesTotal,
    transactionCount: totals.transactionCount,
    lastWeekSalesTotal: 0,
    hours: [],
    branches: [],
    flagCount: 0,
    latestFlags: [],
  };
}

/** Subtracts only commission, since this server stores no other cost. */
function getProfit({ server, query }) {
  const totals = calculatePeriodTotals(server, query);
  const { fromDate, toDate, salesTotal, discountTotal, refundTotal, commissionTotal } = totals;
  const noCosts = { teamPayTotal: 0, productCostTotal: 0, expenseTotal: 0, feeTotal: 0 };
  return {
    ...noCosts,
    fromDate,
    toDate,
    salesTotal,
    teamPayTotal: commissionTotal,
    profit: salesTotal - commissionTotal,
    shared: { ...noCosts, salesTotal: 0, profit: 0 },
    salesAndFees: { salesTotal, discountTotal, refundTotal, qrisTotal: 0, salesTax: 0, qrisFee: 0 },
    branches: [],
    teamPay: [],
    suspectedWages: [],
    productCosts: [],
    expenses: [],
  };
}

function exportSales({ server, query }) {
  const rows = listSales(server, query, 'paid').map((sale) => `${sale.receiptNo},${sale.total}`);
  return new HttpResponse(200, ['Receipt,Total', ...rows].join('\r\n'), 'text/csv');
}

const EMPTY_ARCHIVE = `PK\x05\x06${'\0'.repeat(18)}`;

export const reportRoutes = {
  'GET /reports': getReport,
  'GET /reports/today': getToday,
  'GET /reports/profit': getProfit,
  'GET /reports/export.csv': exportSales,
  'GET /reports/export.zip': () => new HttpResponse(200, EMPTY_ARCHIVE, 'application/zip'),
};
