export function buildEntry(origin, { id, openingCash }) {
  const payload = {
    id,
    branchId: origin.branchId,
    openingCash,
    openedAt: origin.createdAt,
    isShared: origin.isDrawerShared,
  };
  const record = {
    ...payload,
    cashierId: origin.staff.id,
    cashierName: origin.staff.name,
    businessDate: origin.businessDate,
    status: 'open',
    closedAt: null,
    countedCash: null,
  };
  return { id, shiftId: id, payload, record };
}

/** The server merges an opening into the shift that was running at its time. */
export function listEarlierTimes({ shifts }) {
  return shifts.flatMap((shift) => shift.closedAt ?? []);
}

/** The time of a queued close keeps the server from merging a finished shift into a later one. */
export function buildRequest({ id, payload }, entries) {
  const close = entries.find(({ type, shiftId }) => type === 'close_shift' && shiftId === id);
  return { path: '/shifts/open', body: { ...payload, closedAt: close?.payload.closedAt } };
}

export function buildReviewPayload(entry, entries) {
  return buildRequest(entry, entries).body;
}

export function listDependencyIds() {
  return [];
}

export function applyEntry(records, { record }) {
  records.insertRecord('shifts', record);
}

/**
 * An opening that was merged is resent as the shift that its entries were moved to. The server's
 * `openedAt` lets the resent sales keep their times.
 */
export function buildResentFields({ payload, record: { id, openingCash, openedAt } }) {
  return { id, payload: { ...payload, id, openingCash, openedAt } };
}

export const errorHandlers = {
  shift_already_open: ({ outboxStore }, entry, error) =>
    outboxStore.getState().mergeShift(entry, error.details),
};
