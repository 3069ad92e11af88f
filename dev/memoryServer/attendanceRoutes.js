import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getBusinessDate } from '../../src/domain/dates';
import { calculateDistanceM } from '../../src/domain/team/distance';
import { createSequentialId } from './builders';
import { createErrorResponse, HttpResponse } from './http';

function removeOpenRecord({ server, staff }) {
  const record = server.getRecords('openAttendance').find(({ staffId }) => staffId === staff.id);
  if (record) server.deleteRecord('openAttendance', record.id);
  return record;
}

function clockIn(request, { id, createdAt }) {
  const { server, body, staff } = request;
  const branch = server.getRecord('branches', body.branchId);
  removeOpenRecord(request);
  return server.saveRecord('openAttendance', {
    id,
    staffId: staff.id,
    branchId: branch.id,
    businessDate: getBusinessDate(createdAt, branch.timeZone),
    clockIn: createdAt,
    clockOut: null,
    inLat: body.lat,
    inLng: body.lng,
    distanceM: calculateDistanceM(branch, body),
    addedById: null,
    reason: null,
    isSentLate: false,
    clockInReceivedAt: null,
    clockOutReceivedAt: null,
    status: 'open',
    workedMinutes: 0,
    corrections: [],
  });
}

function clockOut(request, { createdAt }) {
  const record = removeOpenRecord(request);
  if (!record) throw createErrorResponse(409, 'not_clocked_in', 'You are not clocked in.');
  const workedMinutes = differenceInMinutes(createdAt, record.clockIn);
  return { ...record, status: 'closed', clockOut: createdAt, workedMinutes };
}

export function createAttendanceRoutes() {
  const recordsByEntryId = new Map();

  function storeEntry(request) {
    const {
      action,
      id = createSequentialId(),
      createdAt = new Date().toISOString(),
    } = request.body;
    if (recordsByEntryId.has(id)) return recordsByEntryId.get(id);
    const record = (action === 'in' ? clockIn : clockOut)(request, { id, createdAt });
    recordsByEntryId.set(id, record);
    return new HttpResponse(action === 'in' ? 201 : 200, record);
  }

  return { 'POST /attendance/clock': storeEntry };
}
