import { useApiMutation, useApiQuery, usePagedQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']['ShiftClose']} ShiftClose */

export const SHIFTS_KEY = ['shifts'];

/** @param {import('./schema').operations['list_shifts']['parameters']['query']} params */
export function useShifts(params, options) {
  return usePagedQuery({ queryKey: [...SHIFTS_KEY, 'list'], path: '/shifts', params, ...options });
}

export function useShift(shiftId, options) {
  return useApiQuery({
    queryKey: [...SHIFTS_KEY, 'detail', shiftId],
    path: `/shifts/${shiftId}`,
    ...options,
  });
}

/** For an Admin. The user's own shift closes through the outbox, behind its queued sales. */
export function useCloseOtherShift() {
  return useApiMutation({
    /** @param {ShiftClose} body */
    request: (apiClient, body) => apiClient.post('/shifts/close', body),
    invalidates: [SHIFTS_KEY],
  });
}
