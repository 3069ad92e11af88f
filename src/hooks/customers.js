import { keepPreviousData } from '@tanstack/react-query';
import { use } from 'react';

import { resolveCustomer } from '../domain/customers/customers';
import { useApiMutation, usePagedQuery } from './requests';
import { useRuntime } from './runtime';
import { useDeleteRecord } from './useDeleteRecord';
import { useStore } from './useStore';

/** @typedef {import('../api/schema').components['schemas']['CustomerRead']} Customer */

const NO_CUSTOMERS = [];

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
    applyResponse: (records, customer) => records.putRecord('customers', customer),
  });
}

export function useRecordMessage(customerId) {
  return useApiMutation({
    request: (apiClient) => apiClient.post(`/customers/${customerId}/messages`),
    applyResponse: (records, customer) => records.putRecord('customers', customer),
  });
}

export function useDeleteCustomer(customerId) {
  return useDeleteRecord('customers', customerId);
}

/** Resolves with the survivor, who differs from `customerId` after another Admin's merge. */
export function useMergeCustomer(customerId) {
  return useApiMutation({
    request: (apiClient, duplicateId) =>
      apiClient.post(`/customers/${customerId}/merge`, { duplicateId }),
    applyResponse: (records, survivor) => {
      records.putRecord('customers', survivor);
      survivor.mergedIds.forEach((id) => records.deleteRecord('customers', id));
    },
  });
}

/**
 * Returns the customers on the device. Just after a start, it suspends until they have loaded.
 * Unless `isNeeded`, it returns none, and neither suspends nor subscribes.
 */
export function useCustomers({ isNeeded = true } = {}) {
  const { localRecordsStore, recordsStore } = useRuntime();
  const customersLoad = useStore(recordsStore, (state) => isNeeded && state.customersLoad);
  if (customersLoad) use(customersLoad);
  return useStore(localRecordsStore, (state) => (isNeeded ? state.customers : NO_CUSTOMERS));
}

/** Returns whether `useCustomer(customerId)` would suspend. */
export function useIsCustomerLoading(customerId) {
  const { recordsStore } = useRuntime();
  return useStore(recordsStore, (state) => Boolean(customerId && state.customersLoad));
}

export function useCustomer(customerId) {
  const customers = useCustomers({ isNeeded: Boolean(customerId) });
  if (!customerId) return null;
  return customers.find((customer) => customer.id === customerId) ?? null;
}

/** Like `useCustomer`, but follows a merge to its survivor. */
export function useResolvedCustomer(customerId) {
  return resolveCustomer(useCustomers({ isNeeded: Boolean(customerId) }), customerId);
}
