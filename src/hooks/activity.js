import { TODAY_KEY } from './reports';
import { useApiMutation, usePagedQuery } from './requests';

export const ACTIVITY_KEY = ['activity'];
export const MAX_DISMISSAL_COUNT = 200;

export function useActivity(params) {
  return usePagedQuery({ queryKey: ACTIVITY_KEY, path: '/activity', params });
}

/** The mutation takes `{ids, isDismissed}`. */
export function useDismissFlags() {
  return useApiMutation({
    request: (apiClient, body) => apiClient.post('/activity/dismissals', body),
    invalidates: [ACTIVITY_KEY, TODAY_KEY],
  });
}
