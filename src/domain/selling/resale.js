import { translateEnum } from '../enums';
import { formatRupiah } from '../money';
import { createCart } from './cart';
import { refillCart } from './cartRefill';
import { calculateTotals } from './pricing';
import { describeLines } from './transactions';

function describeLineChange({ serviceId, barberId, name, unitPrice }, cart, t) {
  const cartLines = cart.lines.filter((line) => line.serviceId === serviceId);
  if (cartLines.length === 0) return t('corrections:sellAgain.unavailable', { name });
  if (cartLines.some((line) => line.unitPrice === unitPrice)) return null;
  const cartLine = cartLines.find((line) => line.barberId === barberId) ?? cartLines[0];
  const prices = { from: formatRupiah(unitPrice), to: formatRupiah(cartLine.unitPrice) };
  return t('corrections:sellAgain.price', { name, ...prices });
}

/** The cart keeps the sale's method and cash part, so a new total changes only the other part. */
function describeSplitChange({ method, splitCashAmount }, t) {
  if (splitCashAmount === 0) return null;
  return t('corrections:sellAgain.split', {
    method: translateEnum(t, 'common:methods', method),
    amount: formatRupiah(splitCashAmount),
  });
}

function describeRefundedItems({ refunds = [] }, t) {
  const lines = refunds.filter(({ status }) => status !== 'void').flatMap((refund) => refund.lines);
  return lines.length > 0 && t('corrections:sellAgain.refunded', { items: describeLines(lines) });
}

/** Returns a sentence for each way in which selling `sale` again would differ from it. */
export function describeResaleChanges(sale, catalog, t) {
  const cart = refillCart(createCart(null), sale, catalog);
  const { total } = calculateTotals(cart);
  const totals = { from: formatRupiah(sale.total), to: formatRupiah(total) };
  const changes = [
    ...sale.lines.map((line) => describeLineChange(line, cart, t)),
    total !== sale.total && t('corrections:sellAgain.total', totals),
    total !== sale.total && describeSplitChange(sale, t),
    describeRefundedItems(sale, t),
  ];
  return [...new Set(changes.filter(Boolean))];
}
