import { getSaleReference } from '../../../../domain/selling/receiptNumber';

const DESCRIPTIONS = {
  open_shift: (payload, t) => ({
    icon: 'lock-open-outline',
    title: t('sync:entryTypes.open_shift'),
    amount: payload.openingCash,
  }),
  create_customer: (payload, t) => ({
    icon: 'person-add-outline',
    title: t('sync:entryTypes.create_customer', { name: payload.name ?? '' }),
    amount: null,
  }),
  create_ticket: (payload, t) => ({
    icon: 'ticket-outline',
    title: t('queue:ticketNumber', { number: payload.number }),
    amount: null,
  }),
  change_ticket: (_payload, t) => ({
    icon: 'ticket-outline',
    title: t('queue:ticketChange'),
    amount: null,
  }),
  sale: (payload, t) => ({
    icon: 'receipt-outline',
    title: t('sync:entryTypes.sale', { reference: getSaleReference(payload) }),
    amount: payload.total,
  }),
  cash_movement: (payload, t) => ({
    icon: payload.direction === 'in' ? 'arrow-down' : 'arrow-up',
    title: t([`sync:entryTypes.cash_${payload.direction}`, 'sync:entryTypes.cash_movement']),
    amount: payload.amount,
  }),
  attendance: ({ action }, t) => ({
    icon: action === 'in' ? 'log-in-outline' : 'log-out-outline',
    title: t(action === 'in' ? 'attendance:record.clockIn' : 'attendance:record.clockOut'),
    amount: null,
  }),
  close_shift: (payload, t) => ({
    icon: 'lock-closed-outline',
    title: t('sync:entryTypes.close_shift'),
    amount: payload.countedCash,
  }),
};

/** Returns `{icon, title, amount}` for an outbox entry, also of a type that the app does not know. */
export function describeEntry({ type, payload }, t) {
  if (type in DESCRIPTIONS) return DESCRIPTIONS[type](payload, t);
  return { icon: 'document-outline', title: t('sync:entryTypes.unknown'), amount: null };
}

/** Takes the amount from the server, because a rejected `payload` may be malformed. */
export function describeReview({ entryType, clientId, payload, amount }, t) {
  const description = describeEntry({ type: entryType, payload: { ...payload, clientId } }, t);
  // The server reports 0 for a type that has no amount.
  return { ...description, amount: description.amount === null && !amount ? null : amount };
}
