// A cart line whose price depends on its barber or on the cashier holds a copy of the service's
// prices, `priceList: {branchPrice, pricesByBarberId, isOpen}`, and the cashier's `enteredPrice`.
import { getBranchPrice } from './pricing';

/** Returns undefined for a service with one fixed price in the branch. */
function buildPriceList(service, branchId) {
  // A service that release 1.0 pulled has neither field.
  const { barberPrices = [], isOpenPrice = false } = service;
  const entries = barberPrices
    .filter(({ price }) => price !== null)
    .map(({ staffId, price }) => [staffId, price]);
  if (entries.length === 0 && !isOpenPrice) return undefined;
  return {
    branchPrice: getBranchPrice(service, branchId),
    pricesByBarberId: Object.fromEntries(entries),
    isOpen: isOpenPrice,
  };
}

/** Returns the barber's own price, or else the branch's. An open price starts there. */
export function getListedPrice({ priceList, barberId, unitPrice }) {
  return priceList ? (priceList.pricesByBarberId[barberId] ?? priceList.branchPrice) : unitPrice;
}

export function hasOpenPrice(line) {
  return line.priceList?.isOpen ?? false;
}

/** Whether an open price has no amount yet, or one below the minimum of the line's barber. */
export function needsPrice(line) {
  return hasOpenPrice(line) && line.enteredPrice !== line.unitPrice;
}

/** Makes `unitPrice` follow the barber and the entered price. Returns `line` if it already does. */
export function updateUnitPrice(line) {
  const enteredPrice = hasOpenPrice(line) ? (line.enteredPrice ?? 0) : 0;
  const unitPrice = Math.max(getListedPrice(line), enteredPrice);
  return unitPrice === line.unitPrice ? line : { ...line, unitPrice };
}

/** Returns `line` at the prices that `service` now has in the branch. */
export function applyServicePrices(line, service, branchId) {
  return updateUnitPrice({
    ...line,
    unitPrice: getBranchPrice(service, branchId),
    priceList: buildPriceList(service, branchId),
    enteredPrice: service.isOpenPrice ? line.enteredPrice : undefined,
  });
}

/** Returns what a tile shows for `service` while `barberId` is selected. */
export function getServicePrice(service, { branchId, barberId }) {
  return applyServicePrices({ barberId }, service, branchId).unitPrice;
}
