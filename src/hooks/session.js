import { hasPermission } from '../domain/permissions';
import { useApiMutation, useApiQuery } from './requests';
import { useRuntime } from './runtime';
import { useStore } from './useStore';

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

export function useSessionField(name) {
  return useStore(useRuntime().sessionStore, (state) => state[name]);
}

/** Returns true when a 401 ended the last session. */
export function useIsSessionExpired() {
  return useSessionField('isExpired');
}

export function useCurrentStaff() {
  return useSessionField('staff');
}

export function useSessionActions() {
  return useRuntime().sessionActions;
}

/** Returns whether the signed-in user has `permission`. See `domain/permissions`. */
export function usePermission(permission) {
  return hasPermission(useCurrentStaff(), permission);
}
