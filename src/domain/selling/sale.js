import { calculatePointsEarned } from '../customers/points';
import { addLineCommissions } from './commission';
import { calculateTotals } from './pricing';

/** Returns the body of `POST /transactions` and the record shown until the server responds. */
export function buildSale({
  cart,
  payment,
  shiftId,
  customer,
  services,
  staffList,
  pointsPerAmount,
}) {
  const { totalBeforePoints, ...totals } = calculateTotals(cart);
  const pointsEarned = calculatePointsEarned({ total: totals.total, customer, pointsPerAmount });
  const getStaffName = (staffId) => staffList.find(({ id }) => id === staffId)?.name ?? null;
  const payload = {
    clientId: cart.clientId,
    shiftId,
    customerId: cart.customerId,
    queueTicketIds: [...cart.tickets.map((ticket) => ticket.id), ...cart.resoldTicketIds],
    lines: cart.lines.map(({ serviceId, unitPrice, qty, barberId }) => ({
      serviceId,
      unitPrice,
      qty,
      barberId,
    })),
    manualDiscount: totals.manualDiscount,
    discountReason: cart.manualDiscount?.reason,
    voucherId: cart.voucher?.id ?? null,
    pointsRedeemed: cart.pointsRedeemed,
    total: totals.total,
    method: payment.method,
    amountPaid: payment.amountPaid,
    splitCashAmount: payment.splitCashAmount,
    tipAmount: payment.tip?.amount ?? 0,
    tipBarberId: payment.tip?.barberId ?? null,
  };
  const record = {
    ...payload,
    ...totals,
    lines: addLineCommissions(payload, { services, staffList }).map((line, index) => ({
      ...line,
      name: cart.lines[index].name,
      barberName: getStaffName(line.barberId),
    })),
    walkIn: cart.customerId === null,
    customerName: customer?.name ?? null,
    voucherCode: cart.voucher?.code ?? null,
    tipBarberName: getStaffName(payload.tipBarberId),
    change: payment.change,
    pointsEarned,
    // Other devices can change the balance, so only the server reports it.
    pointsBalanceAfter: null,
  };
  return { payload, record };
}
