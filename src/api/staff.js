import { useApiMutation } from './queryHooks';
import { useSaveRecord } from './useSaveRecord';

/** @typedef {import('./schema').components['schemas']['StaffRead']} Staff */
/** @typedef {import('./schema').components['schemas']['StaffUpdate']} StaffValues */
/** @typedef {import('./schema').components['schemas']['InvitationCreate']} InvitationValues */

/** @returns {import('@tanstack/react-query').UseMutationResult<Staff, Error, StaffValues>} */
export function useSaveStaff(staffId) {
  return useSaveRecord('/staff', staffId);
}

/** Saves and invites the staff member with `staffId`, or a new one when it is undefined. */
export function useInviteStaff(staffId) {
  return useApiMutation({
    /** @param {InvitationValues} values */
    request: (apiClient, values) => apiClient.post('/auth/invite', { ...values, staffId }),
  });
}
