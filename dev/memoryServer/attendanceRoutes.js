import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getBusinessDate } from '../../src/domain/dates';
import { calculateDistanceM } from '../../src/domain/team/distance';
import { createSequentialId } from './builders';
import { createErrorResponse, HttpResponse } from './http';

export function createAttendanceRoutes() {
  const openRecordsByStaffId = new Map();

  function clockIn({ server, body, staff }) {
    const branch = server.getRecord('branches', body.branchId);
    const record = {
      id: createSequentialId(),
      staffId: staff.id,
      branchId: branch.id,
      businessDate: getBusinessDate(new Date(), branch.timeZone),
      clockIn: new Date(),
      clockOut: null,
      inLat: body.lat,
      inLng: body.lng,
      distanceM: calculateDistanceM(branch, body),
      addedById: null,
      reason: null,
      status: 'open',
      workedMinutes: 0,
      corrections: [],
    };
    openRecordsByStaffId.set(staff.id, record);
    return new HttpResponse(201, record);
  }

  function clockOut({ staff }) {
    const record = openRecordsByStaffId.get(staff.id);
    if (!record) throw createErrorResponse(409, 'not_clocked_in', 'You are not clocked in.');
    openRecordsByStaffId.delete(staff.id);
    const now = new Date();
    const workedMinutes = differenceInMinutes(now, record.clockIn);
    return { ...record, status: 'closed', clockOut: now, workedMinutes };
  }

  return {
    'POST /attendance/clock': (request) =>
      request.body.action === 'in' ? clockIn(request) : clockOut(request),
  };
}
