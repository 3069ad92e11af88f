import { useApiMutation, useApiQuery, usePagedQuery } from './requests';
import { useCreateRecord } from './useCreateRecord';

/** @typedef {import('../api/schema').components['schemas']['ClockRequest']} ClockRequest */
/** @typedef {import('../api/schema').components['schemas']['AttendanceCorrectionCreate']} Correction */

export const ATTENDANCE_KEY = ['attendance'];
export const CLOCKED_IN_BARBERS_KEY = [...ATTENDANCE_KEY, 'clockedInBarbers'];

/** @param {import('../api/schema').operations['list_attendance']['parameters']['query']} params */
export function useAttendanceRecords(params) {
  return usePagedQuery({ queryKey: [...ATTENDANCE_KEY, 'records'], path: '/attendance', params });
}

export function useAttendanceSummary({ from, to }) {
  return useApiQuery({
    queryKey: [...ATTENDANCE_KEY, 'summary'],
    path: '/attendance/summary',
    params: { from, to },
  });
}

export function useClockedInBarbers(branchId) {
  return useApiQuery({
    queryKey: CLOCKED_IN_BARBERS_KEY,
    path: '/attendance/clocked-in-barbers',
    params: { branch: branchId },
  });
}

export function useClockAttendance() {
  return useApiMutation({
    /** @param {ClockRequest} body */
    request: (apiClient, body) => apiClient.post('/attendance/clock', body),
    invalidates: [ATTENDANCE_KEY],
  });
}

export function useAddMissedDay() {
  return useCreateRecord('/attendance', { invalidates: [ATTENDANCE_KEY] });
}

export function useCorrectAttendance(attendanceId) {
  return useApiMutation({
    /** @param {Correction} body */
    request: (apiClient, body) => apiClient.post(`/attendance/${attendanceId}/corrections`, body),
    invalidates: [ATTENDANCE_KEY],
  });
}
