import { listOpenRecords } from '../domain/team/attendance';
import { useLocalRecords } from './records';
import { useApiMutation, useApiQuery, usePagedQuery } from './requests';
import { useCurrentStaff } from './session';
import { useBarbers } from './staff';
import { useOutboxActions } from './sync';
import { useCreateRecord } from './useCreateRecord';
import { useDates } from './useDates';
import { useNow } from './useNow';

/** @typedef {import('../api/schema').components['schemas']['AttendanceCorrectionCreate']} Correction */

export const ATTENDANCE_KEY = ['attendance'];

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

function useOpenRecords() {
  const records = useLocalRecords('openAttendance');
  return listOpenRecords(records, { now: useNow(), today: useDates().today });
}

/** Returns the user's open record in any branch, or null. It needs no connection. */
export function useOwnOpenRecord() {
  const staffId = useCurrentStaff()?.id;
  return useOpenRecords().find((record) => record.staffId === staffId) ?? null;
}

export function useClockedInBarberIds(branchId) {
  const openRecords = useOpenRecords();
  const barberIds = useBarbers().map((barber) => barber.id);
  return openRecords
    .filter((record) => record.branchId === branchId && barberIds.includes(record.staffId))
    .map((record) => record.staffId);
}

/** Both actions go through the outbox, and resolve with the local record. */
export function useClockActions() {
  const { enqueueEntry } = useOutboxActions();
  const { formatDateTime } = useDates();
  const enqueueClockEntry = (fields) => enqueueEntry('attendance', { ...fields, formatDateTime });
  return {
    recordClockIn: ({ lat, lng }) => enqueueClockEntry({ action: 'in', lat, lng }),
    recordClockOut: (openRecord) => enqueueClockEntry({ action: 'out', openRecord }),
  };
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
