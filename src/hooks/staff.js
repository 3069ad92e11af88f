import { pickChangedFields } from '../domain/changes';
import { canWorkInBranch } from '../domain/team/staffBranches';
import { compareNames } from '../domain/text';
import { useActiveBranch } from './branches';
import { useLocalRecords } from './records';
import { useApiMutation } from './requests';
import { useRuntime } from './runtime';
import { useSaveRecord } from './useSaveRecord';
import { useStore } from './useStore';

/** @typedef {import('../api/schema').components['schemas']['StaffRead']} Staff */
/** @typedef {import('../api/schema').components['schemas']['StaffUpdate']} StaffValues */
/** @typedef {import('../api/schema').components['schemas']['InvitationCreate']} InvitationValues */

/**
 * A new staff member with an `email` is invited in the same request. An update ignores `email`.
 * @returns {import('@tanstack/react-query').UseMutationResult<Staff, Error, StaffValues>}
 */
export function useSaveStaff(staffId, initialValues) {
  return useSaveRecord('staff', staffId, {
    initialValues,
    pickChanges: ({ email, ...values }, earlierValues) => pickChangedFields(values, earlierValues),
    postRecord: (apiClient, body) => apiClient.post(body.email ? '/auth/invite' : '/staff', body),
  });
}

/** Invites the stored staff member with `staffId`, who keeps the fields that are left out. */
export function useInviteStaff() {
  return useApiMutation({
    /** @param {InvitationValues} values */
    request: (apiClient, values) => apiClient.post('/auth/invite', values),
    applyResponse: (records, staff) => records.putRecord('staff', staff),
  });
}

export const useStaffList = () => useLocalRecords('staff');

/** Returns the active staff who perform services in the branch, by name. */
export function useBranchBarbers(branchId) {
  const staffList = useStaffList();
  return staffList
    .filter((staff) => staff.active && staff.performsServices)
    .filter((staff) => canWorkInBranch(staff, branchId))
    .sort(compareNames);
}

export function useBarbers() {
  return useBranchBarbers(useActiveBranch()?.id);
}

/** Subscribes to one field of one person. It is undefined for a person who is not on the device. */
export function useStaffField(staffId, fieldName) {
  return useStore(
    useRuntime().localRecordsStore,
    ({ staff }) => staff.find(({ id }) => id === staffId)?.[fieldName],
  );
}

export const useStaffName = (staffId) => useStaffField(staffId, 'name');
