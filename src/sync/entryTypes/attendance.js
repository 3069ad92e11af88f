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

/** Someone who can no longer unlock the counter would never see a notice of their own. */
export function isNoticePrivate({ error }) {
  return error.code !== 'operator_rejected';
}

export function describeRejection(entry, translate) {
  const { payload, staffName, timeLabel, error } = entry;
  const group = isNoticePrivate(entry) ? 'rejected' : 'rejectedOperator';
  return translate(`attendance:${group}.${payload.action}`, {
    name: staffName,
    time: timeLabel,
    reason: error.message,
  });
}
