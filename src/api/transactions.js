import { useApiMutation, useApiQuery, usePagedQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']['TransactionVoid']} TransactionVoid */

export const TRANSACTIONS_KEY = ['transactions'];

/** @param {import('./schema').operations['list_transactions']['parameters']['query']} params */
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

export function useVoidTransaction(transactionId) {
  return useApiMutation({
    /** @param {TransactionVoid} body */
    request: (apiClient, body) => apiClient.post(`/transactions/${transactionId}/void`, body),
    // The empty key matches every query: a void changes shifts, reports, customers, pay and stock.
    invalidates: [[]],
  });
}
