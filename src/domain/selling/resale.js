import { translateEnum } from '../enums';
import { formatRupiah } from '../money';
import { createCart, refillCart } from './cart';
import { calculateTotals } from './pricing';

function describeLineChange({ serviceId, name, unitPrice }, cart, t) {
  const cartLine = cart.lines.find((line) => line.serviceId === serviceId);
  if (!cartLine) return t('corrections:sellAgain.unavailable', { name });
  if (cartLine.unitPrice === unitPrice) return null;
  const prices = { from: formatRupiah(unitPrice), to: formatRupiah(cartLine.unitPrice) };
  return t('corrections:sellAgain.price', { name, ...prices });
}

/** A cart holds no payment, so Payment starts with cash whatever the sale was paid by. */
function describePaymentChange({ method, splitCashAmount }, t) {
  if (method === 'cash') return null;
  return t(splitCashAmount > 0 ? 'corrections:sellAgain.split' : 'corrections:sellAgain.method', {
    method: translateEnum(t, 'common:methods', method),
    amount: formatRupiah(splitCashAmount),
  });
}

/** Returns a sentence for each way in which selling `sale` again would differ from it. */
export function describeResaleChanges(sale, catalog, t) {
  const cart = refillCart(createCart(null), sale, catalog);
  const { total } = calculateTotals(cart);
  const totals = { from: formatRupiah(sale.total), to: formatRupiah(total) };
  const changes = [
    ...sale.lines.map((line) => describeLineChange(line, cart, t)),
    total !== sale.total && t('corrections:sellAgain.total', totals),
    describePaymentChange(sale, t),
  ];
  return [...new Set(changes.filter(Boolean))];
}
