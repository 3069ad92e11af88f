import { useApiMutation } from './queryHooks';
import { useSaveRecord } from './useSaveRecord';

/** @typedef {import('./schema').components['schemas']['ServiceRead']} Service */
/** @typedef {import('./schema').components['schemas']['ServiceUpdate']} ServiceValues */

/** @returns {import('@tanstack/react-query').UseMutationResult<Service, Error, ServiceValues>} */
export function useSaveService(serviceId) {
  return useSaveRecord('/services', serviceId);
}

/** Resolves with the `Service`, whose `archived` is true if it has sales and was kept. */
export function useDeleteService(serviceId) {
  return useApiMutation({ request: (apiClient) => apiClient.delete(`/services/${serviceId}`) });
}
