export function buildEntry(origin, { id, shiftId, countedCash, leftCash }) {
  const closedAt = origin.createdAt;
  const payload = { shiftId, countedCash, leftCash, closedAt };
  const record = {
    status: 'closed',
    countedCash,
    leftCash,
    closedAt,
    closedById: origin.staff.id,
    summary: null,
  };
  return { id, shiftId, payload, record };
}

/** The server leaves an entry that is dated after the close out of the expected cash. */
export function listEarlierTimes({ transactions, cashMovements }, { shiftId }) {
  return [...transactions, ...cashMovements]
    .filter((record) => record.shiftId === shiftId)
    .map((record) => record.createdAt);
}

export function buildRequest({ payload }) {
  return { path: '/shifts/close', body: payload };
}

export function listDependencyIds({ shiftId }) {
  return [shiftId];
}

export function applyEntry(records, { shiftId, record, status }) {
  records.updateRecord('shifts', shiftId, (shift) =>
    shift.status === 'closed' ? shift : { ...shift, ...record, syncStatus: status },
  );
}

/** A failed close does not count, because the shift is still open on the server. */
export function isDuplicate(entry, storedEntry) {
  return storedEntry.shiftId === entry.shiftId && storedEntry.status !== 'failed';
}
