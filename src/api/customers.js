import { keepPreviousData } from '@tanstack/react-query';

import { useApiMutation, usePagedQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']['CustomerRead']} Customer */

/** The key holds the counters that a sale or a void changes, so a pull of either refetches. */
function useCustomerHistory({ id, visitCount, pointsBalance }, resource, options) {
  return usePagedQuery({
    queryKey: ['customers', id, resource, { visitCount, pointsBalance }],
    path: `/customers/${id}/${resource}`,
    placeholderData: keepPreviousData,
    ...options,
  });
}

/** @param {Customer} customer */
export function useVisits(customer, options) {
  return useCustomerHistory(customer, 'visits', options);
}

/** @param {Customer} customer */
export function usePointsLedger(customer, options) {
  return useCustomerHistory(customer, 'points-ledger', options);
}

export function useUpdateCustomer(customerId) {
  return useApiMutation({
    request: (apiClient, changes) => apiClient.patch(`/customers/${customerId}`, changes),
  });
}

/** Resolves with the customer, who is `archived` instead of deleted if they appear in a sale. */
export function useDeleteCustomer(customerId) {
  return useApiMutation({ request: (apiClient) => apiClient.delete(`/customers/${customerId}`) });
}
