import { getBusinessDate } from '../domain/dates';
import { BARBER, BRANCH, createSequentialId } from './builders';

/** Returns a record from 08:51 to 18:05 in Jakarta on 3 March 2025. */
export function buildAttendance(fields) {
  return {
    id: createSequentialId(),
    staffId: BARBER.id,
    branchId: BRANCH.id,
    businessDate: '2025-03-03',
    clockIn: '2025-03-03T01:51:20Z',
    clockOut: '2025-03-03T11:05:40Z',
    inLat: BRANCH.lat,
    inLng: BRANCH.lng,
    distanceM: 12,
    addedById: null,
    reason: null,
    isSentLate: false,
    clockInReceivedAt: null,
    clockOutReceivedAt: null,
    status: 'closed',
    workedMinutes: 554,
    corrections: [],
    ...fields,
  };
}

export function buildUnclosedAttendance(status) {
  return buildAttendance({ status, clockOut: null, workedMinutes: 0 });
}

/** Returns a record of a pull's `openAttendance`, in which the barber has just clocked in. */
export function buildOpenRecord(fields) {
  return {
    id: createSequentialId(),
    staffId: BARBER.id,
    branchId: BRANCH.id,
    businessDate: getBusinessDate(new Date(), BRANCH.timeZone),
    clockIn: new Date().toISOString(),
    ...fields,
  };
}
