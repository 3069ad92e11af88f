/** A clock-in has `lat` and `lng`. A clock-out has the `openRecord` that it ends. */
export function buildEntry(origin, { id, action, lat, lng, openRecord, formatDateTime }) {
  const { staff, branchId, businessDate, createdAt } = origin;
  const payload = { id, action, branchId, lat, lng, createdAt };
  const record =
    action === 'in'
      ? { id, staffId: staff.id, branchId, businessDate, clockIn: createdAt }
      : { ...openRecord, clockOut: createdAt };
  return { id, payload, record, timeLabel: formatDateTime(createdAt) };
}

export function listEarlierTimes(localRecords, { openRecord }) {
  return openRecord ? [openRecord.clockIn] : [];
}

export function buildRequest({ payload }) {
  return { path: '/attendance/clock', body: payload };
}

/** A clock-out also ends a record from another device, so it does not need this one's clock-in. */
export function listDependencyIds() {
  return [];
}

export function applyEntry(records, { payload, record }) {
  if (payload.action === 'in') records.insertRecord('openAttendance', record);
  else records.updateRecord('openAttendance', record.id, () => record);
}

export function describeRejection({ payload, timeLabel, error }, translate) {
  return translate(`attendance:rejected.${payload.action}`, {
    time: timeLabel,
    reason: error.message,
  });
}

export const hasPrivateNotices = true;
