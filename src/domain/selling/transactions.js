import { matchesHistoryFilter, mergeHistory } from '../history';
import { getSaleReference } from './receiptNumber';
import { matchesSaleSearch } from './saleSearch';

const getLastSegment = (text) => text.slice(text.lastIndexOf('-') + 1);

/** Returns the counter of the receipt number, such as `#0007`, or the reference until it exists. */
export function formatShortReceiptNumber(sale) {
  return sale.receiptNo ? `#${getLastSegment(sale.receiptNo)}` : getSaleReference(sale);
}

function wasPaidBy(sale, method) {
  return sale.method === method || (method === 'cash' && sale.splitCashAmount > 0);
}

/** Applies the parameters of `GET /transactions` to a sale on the device. */
export function matchesSaleFilter(sale, params) {
  const {
    method,
    status,
    cashier,
    barber,
    discounted,
    outdatedPriceOnly,
    search,
    ...historyFilter
  } = params;
  return (
    matchesHistoryFilter(sale, historyFilter) &&
    (!method || wasPaidBy(sale, method)) &&
    (!status || sale.status === status) &&
    (!cashier || sale.cashierId === cashier) &&
    (!barber || sale.lines.some((line) => line.barberId === barber)) &&
    (!discounted || sale.total < sale.subtotal) &&
    (!outdatedPriceOnly || sale.hasOutdatedPrice) &&
    (!search || matchesSaleSearch(sale, search))
  );
}

export function mergeSales(sales) {
  return mergeHistory(sales, { keyField: 'clientId', timeField: 'createdAt' });
}

/**
 * Adds the `deviceSales` that the loaded pages of `serverSales` lack: the unsynced ones, and those
 * that synced after the pages loaded. A pull updates only the open shift, so other copies may be stale.
 */
export function addDeviceSales({ serverSales, hasNextPage, deviceSales, openShiftId }) {
  const oldestSale = hasNextPage ? serverSales[serverSales.length - 1] : null;
  const isInLoadedRange = (sale) =>
    !oldestSale || Date.parse(sale.createdAt) >= Date.parse(oldestSale.createdAt);
  const currentSales = deviceSales.filter(
    (sale) =>
      sale.syncStatus !== 'synced' || (sale.shiftId === openShiftId && isInLoadedRange(sale)),
  );
  return mergeSales([...currentSales, ...serverSales]);
}

export function describeLines(lines) {
  return lines.map(({ name, qty }) => (qty > 1 ? `${qty}× ${name}` : name)).join(', ');
}

export function listBarberNames({ lines }) {
  return [...new Set(lines.map((line) => line.barberName).filter(Boolean))];
}
