import { AlreadyVoidError } from '../api/errors';
import { useApiMutation } from './requests';
import { useCreateRecord } from './useCreateRecord';

/** @typedef {import('../api/schema').components['schemas']['TransactionVoid']} TransactionVoid */
/** @typedef {import('../api/schema').components['schemas']['RecordVoid']} RecordVoid */

// The empty key matches every query: shifts, reports, customers, pay and stock can all change.
const ALL_QUERIES = [[]];

/** A sale that is not on the device, such as another cashier's, is not added to it. */
function replaceLocalSale(records, sale) {
  records.updateRecord('transactions', sale.clientId, () => sale);
  records.updateRecord('receipts', sale.clientId, () => sale);
}

function putLocalRefund(records, refund) {
  records.putRecord('refunds', refund);
}

/** The server keeps the first void. If that has another reason, rejects with `AlreadyVoidError`. */
export function useVoid(recordPath, applyResponse) {
  /** @param {RecordVoid | TransactionVoid} body */
  async function postVoid(apiClient, body) {
    const { data } = await apiClient.post(`${recordPath}/void`, body);
    return { data, error: data.voidReason === body.reason ? null : new AlreadyVoidError(data) };
  }

  return useApiMutation({ request: postVoid, applyResponse, invalidates: ALL_QUERIES });
}

export function useCorrectTransaction(transactionId) {
  return useCreateRecord(`/transactions/${transactionId}/corrections`, {
    applyResponse: replaceLocalSale,
    invalidates: ALL_QUERIES,
  });
}

export function useCreateRefund(transactionId) {
  return useCreateRecord(`/transactions/${transactionId}/refunds`, {
    applyResponse: putLocalRefund,
    invalidates: ALL_QUERIES,
  });
}

export function useVoidTransaction(transactionId) {
  return useVoid(`/transactions/${transactionId}`, replaceLocalSale);
}

export function useVoidRefund(refundId) {
  return useVoid(`/refunds/${refundId}`, putLocalRefund);
}

export function useVoidCashMovement(movementId) {
  return useVoid(`/cash-movements/${movementId}`, (records, movement) => {
    records.deleteRecord('cashMovements', movementId);
    records.putRecord('voidedCashMovements', movement);
  });
}
