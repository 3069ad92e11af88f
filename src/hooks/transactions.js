import { useMemo } from 'react';

import { findLocalSale, listLocalSales } from '../sync/localRecords';
import { useLocalRecords } from './records';
import { useApiMutation, useApiQuery, usePagedQuery } from './requests';

/** @typedef {import('../api/schema').components['schemas']['TransactionVoid']} TransactionVoid */

export const TRANSACTIONS_KEY = ['transactions'];

/** @param {import('../api/schema').operations['list_transactions']['parameters']['query']} params */
export function useTransactions(params, options) {
  return usePagedQuery({
    queryKey: [...TRANSACTIONS_KEY, 'list'],
    path: '/transactions',
    params,
    ...options,
  });
}

export function useTransaction(transactionId, options) {
  return useApiQuery({
    queryKey: [...TRANSACTIONS_KEY, 'detail', transactionId],
    path: `/transactions/${transactionId}`,
    ...options,
  });
}

/** A sale that is not on the device, such as another cashier's, is not added to it. */
function replaceLocalSale(records, sale) {
  records.updateRecord('transactions', sale.clientId, () => sale);
  records.updateRecord('receipts', sale.clientId, () => sale);
}

export function useVoidTransaction(transactionId) {
  return useApiMutation({
    /** @param {TransactionVoid} body */
    request: (apiClient, body) => apiClient.post(`/transactions/${transactionId}/void`, body),
    applyResponse: replaceLocalSale,
    // The empty key matches every query: a void changes shifts, reports, customers, pay and stock.
    invalidates: [[]],
  });
}

/** Returns every sale that is readable offline, newest first. */
export function useLocalSales() {
  const receipts = useLocalRecords('receipts');
  const transactions = useLocalRecords('transactions');
  return useMemo(() => listLocalSales({ receipts, transactions }), [receipts, transactions]);
}

export function useLocalSale(clientId) {
  const receipts = useLocalRecords('receipts');
  const transactions = useLocalRecords('transactions');
  return findLocalSale({ receipts, transactions }, clientId);
}
