import { keepPreviousData } from '@tanstack/react-query';

import { useApiMutation, useApiQuery, usePagedQuery } from './requests';
import { useSaveRecord } from './useSaveRecord';

/** @typedef {import('../api/schema').components['schemas']['ProfitRead']} ProfitReport */
/** @typedef {import('../api/schema').components['schemas']['ExpenseRead']} Expense */

const PROFIT_KEY = ['profit'];
const POLL_INTERVAL_MS = 15_000;

/** @returns {import('@tanstack/react-query').UseQueryResult<ProfitReport>} */
export function useProfitReport({ from, to, branch }, { isScreenFocused }) {
  return useApiQuery({
    queryKey: [...PROFIT_KEY, 'report'],
    path: '/reports/profit',
    params: { from, to, branch },
    subscribed: isScreenFocused,
    refetchInterval: POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
}

export function useExpenses({ from, to, branch }) {
  return usePagedQuery({
    queryKey: [...PROFIT_KEY, 'expenses'],
    path: '/expenses',
    params: { from, to, branch },
  });
}

/** A change to a later month of a monthly expense leaves the months before it. */
function getRangeParams(expense) {
  return expense?.isRepeat ? { from: expense.date } : {};
}

/** @param {Expense} [expense] Undefined for a new one. */
export function useSaveExpense(expense, initialValues) {
  return useSaveRecord('expenses', expense?.id, {
    initialValues,
    updateParams: getRangeParams(expense),
    // The device keeps no expenses.
    applyResponse: null,
    invalidates: [PROFIT_KEY],
  });
}

export function useDeleteExpense(expense) {
  return useApiMutation({
    request: (apiClient) =>
      apiClient.delete(`/expenses/${expense.id}`, { params: getRangeParams(expense) }),
    invalidates: [PROFIT_KEY],
  });
}

/** Can be repeated safely after a failure midway. */
export function useRecategorizeExpenses() {
  async function putCategories(apiClient, { movementIds, category }) {
    for (const movementId of movementIds) {
      await apiClient.put(`/cash-movements/${movementId}/expense-category`, { category });
    }
    return {};
  }

  return useApiMutation({ request: putCategories, invalidates: [PROFIT_KEY] });
}

/** Never cached, since a form takes its initial values from the first result. */
export function useFeeRates() {
  return useApiQuery({ queryKey: ['feeRates'], path: '/fee-rates', gcTime: 0 });
}

export function useSetFeeRates() {
  return useApiMutation({
    request: (apiClient, body) => apiClient.put('/fee-rates', body),
    invalidates: [PROFIT_KEY],
  });
}
