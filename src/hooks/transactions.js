import { findLocalSale, listLocalSales } from '../sync/localRecords';
import { useLocalRecords } from './records';
import { useApiQuery, usePagedQuery } from './requests';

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

/** Returns every sale that is readable offline, newest first. */
export function useLocalSales() {
  const receipts = useLocalRecords('receipts');
  const transactions = useLocalRecords('transactions');
  return listLocalSales({ receipts, transactions });
}

export function useLocalSale(clientId) {
  const receipts = useLocalRecords('receipts');
  const transactions = useLocalRecords('transactions');
  return findLocalSale({ receipts, transactions }, clientId);
}
