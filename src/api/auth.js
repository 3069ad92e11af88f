import { useApiMutation, useApiQuery } from './queryHooks';

/** Lists the businesses in which the signed-in user is active. */
export function useMemberships() {
  return useApiQuery({
    queryKey: ['memberships'],
    path: '/auth/memberships',
    select: (body) => body.items,
  });
}

export function useRequestPasswordReset() {
  return useApiMutation({
    request: (apiClient, body) => apiClient.post('/auth/forgot-password', body),
  });
}
