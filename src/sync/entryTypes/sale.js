import { fetchTransaction } from '../../api/sync';
import { getSaleReference } from '../../domain/selling/receiptNumber';
import { getRecordKey } from '../../stores/collections';

export function buildEntry(origin, sale) {
  const { clientId, shiftId } = sale.payload;
  const payload = { ...sale.payload, createdAt: origin.createdAt };
  const record = {
    ...sale.payload,
    ...sale.record,
    id: null,
    receiptNo: null,
    reference: getSaleReference(payload),
    status: 'paid',
    branchId: origin.branchId,
    cashierId: origin.staff.id,
    cashierName: origin.staff.name,
    businessDate: origin.businessDate,
    createdAt: origin.createdAt,
  };
  return { id: clientId, shiftId, payload, record };
}

export function buildRequest({ payload }) {
  return { path: '/transactions', body: payload };
}

export function listDependencyIds({ shiftId, payload }) {
  return [shiftId, payload.customerId];
}

/** A count made after a sale has already found the sold units missing. */
function isCountedSince({ countedAt }, soldAt) {
  return Boolean(countedAt) && Date.parse(countedAt) > Date.parse(soldAt);
}

export function applyEntry(records, { id, branchId, payload, record }) {
  // A snapshot that holds the sale also holds its effects.
  if (records.findRecord('transactions', id) || records.findRecord('receipts', id)) return;

  records.insertRecord('transactions', record);
  records.updateRecord('vouchers', payload.voucherId, (voucher) => ({
    ...voucher,
    usedCount: voucher.usedCount + 1,
  }));
  if (payload.voucherId) {
    records.updateRecord('customers', payload.customerId, (customer) => ({
      ...customer,
      usedVoucherIds: [...(customer.usedVoucherIds ?? []), payload.voucherId],
    }));
  }
  // Spent points go at once, so that they are not offered again. Earned ones wait for the server.
  if (payload.pointsRedeemed > 0) {
    records.updateRecord('customers', payload.customerId, (customer) => ({
      ...customer,
      pointsBalance: customer.pointsBalance - payload.pointsRedeemed,
    }));
  }
  for (const { serviceId, qty } of payload.lines) {
    const key = getRecordKey('stockLevels', { branchId, serviceId });
    records.updateRecord('stockLevels', key, (level) =>
      isCountedSince(level, payload.createdAt)
        ? level
        : { ...level, quantity: level.quantity - qty },
    );
  }
  for (const ticketId of payload.queueTicketIds ?? []) {
    records.updateRecord('queue', ticketId, (ticket) =>
      ticket.status === 'cancelled' ? ticket : { ...ticket, status: 'done' },
    );
  }
}

/**
 * The server's `createdAt` determines the date in the receipt number. The customer's name is
 * dropped, because an acknowledged entry stays on the device after sign-out.
 */
export function buildResentFields({ payload, record }) {
  const { receiptNo, createdAt } = record;
  return {
    payload: { ...payload, receiptNo, createdAt },
    record: { ...record, id: null, customerName: null },
  };
}

export function listRecordNames({ record }) {
  return [
    ...record.lines.map((line) => [line.serviceId, line.name]),
    ...record.lines.map((line) => [line.barberId, line.barberName]),
    [record.tipBarberId, record.tipBarberName],
  ];
}

export function listCommissionAmounts({ record }) {
  return record.lines.map((line) => line.commissionAmount ?? null);
}

export const retainedCollection = 'receipts';

/** A sale that was recorded on a closed shift is not part of a pull. */
export async function fetchReviewedRecord(apiClient, { transactionId }) {
  return transactionId ? fetchTransaction(apiClient, transactionId) : null;
}
