import { translateEnum } from '../enums';
import { sortNewestFirst } from '../history';
import { formatRupiah } from '../money';
import { describeLines } from './transactions';

const VALUE_FORMATTERS = {
  barber: (name, t) => name ?? t('corrections:barber.none'),
  tip_barber: (name) => name,
  method: (method, t) => translateEnum(t, 'common:methods', method),
  split_cash_amount: (amount) => formatRupiah(Number(amount)),
  customer: (name, t) => name ?? t('common:walkIn'),
};

export function describeChange({ field, itemName, oldValue, newValue }, t) {
  const formatValue = VALUE_FORMATTERS[field];
  if (!formatValue) return t('corrections:saved');
  return t(`corrections:history.changes.${field}`, {
    item: itemName,
    from: formatValue(oldValue, t),
    to: formatValue(newValue, t),
  });
}

function buildEvent({ createdAt, createdByName, reason }, fields) {
  return { createdAt, staffName: createdByName, reason, ...fields };
}

function buildVoidEvent({ id, voidedAt, voidedByName, voidReason }, fields) {
  const event = { id: `void:${id}`, kind: 'void', reason: voidReason };
  return { ...event, createdAt: voidedAt, staffName: voidedByName, ...fields };
}

function listRefundEvents(refund, t) {
  const values = { items: describeLines(refund.lines), amount: formatRupiah(refund.amount) };
  const refundId = refund.id;
  const title = t('corrections:history.refund', values);
  const event = buildEvent(refund, { id: refundId, kind: 'refund', refundId, title });
  if (refund.status !== 'void') return [event];
  const voidTitle = t('corrections:history.refundVoid', values);
  return [event, buildVoidEvent(refund, { refundId, title: voidTitle })];
}

/** Returns the corrections and refunds of `sale`, newest first. */
export function listSaleEvents({ corrections = [], refunds = [] }, t) {
  const correctionEvents = corrections.map((correction) =>
    buildEvent(correction, {
      id: correction.id,
      kind: 'correction',
      title: describeChange(correction.changes[0], t),
      details: correction.changes.slice(1).map((change) => describeChange(change, t)),
    }),
  );
  const refundEvents = refunds.flatMap((refund) => listRefundEvents(refund, t));
  return sortNewestFirst([...correctionEvents, ...refundEvents]);
}

/** Returns what happened to the money of a voided sale, or null if no drawer paid any. */
export function describeVoidedMoney(sale, t) {
  if (sale.wasMoneyReceived === false) return t('corrections:history.notReceived');
  if (!sale.handBackCashAmount) return null;
  return t('corrections:history.handedBack', {
    amount: formatRupiah(sale.handBackCashAmount),
    name: sale.handBackCashierName,
  });
}
