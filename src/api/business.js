import { useApiMutation } from './queryHooks';

/** The mutation takes the changed fields of the business. */
export function useUpdateBusiness() {
  return useApiMutation({ request: (apiClient, changes) => apiClient.patch('/business', changes) });
}
