import { useMemo } from 'react';

import { canWorkInBranch } from '../domain/team/staffBranches';
import { compareNames } from '../domain/text';
import { useActiveBranch } from './branches';
import { useLocalRecords } from './records';
import { useApiMutation } from './requests';
import { useSaveRecord } from './useSaveRecord';

/** @typedef {import('../api/schema').components['schemas']['StaffRead']} Staff */
/** @typedef {import('../api/schema').components['schemas']['StaffUpdate']} StaffValues */
/** @typedef {import('../api/schema').components['schemas']['InvitationCreate']} InvitationValues */

/** @returns {import('@tanstack/react-query').UseMutationResult<Staff, Error, StaffValues>} */
export function useSaveStaff(staffId) {
  return useSaveRecord('staff', staffId);
}

/** Saves and invites the staff member with `staffId`, or a new one when it is undefined. */
export function useInviteStaff(staffId) {
  return useApiMutation({
    /** @param {InvitationValues} values */
    request: (apiClient, values) => apiClient.post('/auth/invite', { ...values, staffId }),
    applyResponse: (records, staff) => records.putRecord('staff', staff),
  });
}

export const useStaffList = () => useLocalRecords('staff');

/** Returns the active staff who perform services in the branch, by name. */
export function useBranchBarbers(branchId) {
  const staffList = useStaffList();
  return useMemo(
    () =>
      staffList
        .filter((staff) => staff.active && staff.performsServices)
        .filter((staff) => canWorkInBranch(staff, branchId))
        .sort(compareNames),
    [staffList, branchId],
  );
}

export function useBarbers() {
  return useBranchBarbers(useActiveBranch()?.id);
}

export function useStaffName(staffId) {
  return useStaffList().find((staff) => staff.id === staffId)?.name;
}
