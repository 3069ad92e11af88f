import { calculatePercentage, sumBy } from '../money';

/** Splits `total` in proportion to `lineAmounts` by largest remainder, ties to lower indexes. */
export function allocateTotal(total, lineAmounts) {
  const subtotal = BigInt(sumBy(lineAmounts, Number));
  if (subtotal === 0n) return lineAmounts.map(() => 0);

  // The product of two amounts can exceed Number.MAX_SAFE_INTEGER.
  const products = lineAmounts.map((amount) => BigInt(total) * BigInt(amount));
  const shares = products.map((product) => Number(product / subtotal));
  const remainders = products.map((product) => Number(product % subtotal));
  const roundedUpIndexes = [...shares.keys()]
    .sort((first, second) => remainders[second] - remainders[first] || first - second)
    .slice(0, total - sumBy(shares, Number));
  return shares.map((share, index) => (roundedUpIndexes.includes(index) ? share + 1 : share));
}

/** Returns `{amountPerUnit}` or `{percent}`: the first term that applies to `barber` on `service`. */
export function selectCommissionRate(service, barber) {
  const ownTerms = service.barberPrices.find(({ staffId }) => staffId === barber.id);
  if (ownTerms?.commissionAmount != null) return { amountPerUnit: ownTerms.commissionAmount };
  const isCovered = service.type === 'service' || barber.overrideAppliesToProducts;
  if (barber.commissionPct !== null && isCovered) return { percent: barber.commissionPct };
  return selectItemRate(service);
}

/** Returns the rate of a barber who has no terms of their own. */
export function selectItemRate({ commissionAmount, commissionPct }) {
  return commissionAmount === null
    ? { percent: commissionPct }
    : { amountPerUnit: commissionAmount };
}

export function calculateCommission({ amountPerUnit, percent }, { qty = 1, netAmount }) {
  return amountPerUnit === undefined
    ? calculatePercentage(netAmount, percent)
    : amountPerUnit * qty;
}

/** False for records that release 1.0 pulled, and for a barber whose terms the server withholds. */
export function hasCommissionTerms(service, barber) {
  return service?.barberPrices != null && barber?.overrideAppliesToProducts != null;
}

function calculateLineCommission(line, { services, staffList }) {
  if (line.barberId === null) return 0;
  const service = services.find(({ id }) => id === line.serviceId);
  const barber = staffList.find(({ id }) => id === line.barberId);
  if (!hasCommissionTerms(service, barber)) return null;
  return calculateCommission(selectCommissionRate(service, barber), line);
}

/**
 * Returns `lines` with the `netAmount` and `commissionAmount` that the server will store. The
 * commission is null if the device lacks its terms.
 */
export function addLineCommissions({ lines, total }, { services, staffList }) {
  const lineAmounts = lines.map((line) => line.unitPrice * line.qty);
  return allocateTotal(total, lineAmounts).map((netAmount, index) => {
    const line = { ...lines[index], netAmount };
    return { ...line, commissionAmount: calculateLineCommission(line, { services, staffList }) };
  });
}
