export function buildEntry(origin, { id, openingCash }) {
  const payload = { id, branchId: origin.branchId, openingCash, openedAt: origin.createdAt };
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

/** The time of a queued close keeps the server from merging a finished shift into a later one. */
export function buildRequest({ id, payload }, entries) {
  const close = entries.find(({ type, shiftId }) => type === 'close_shift' && shiftId === id);
  return { path: '/shifts/open', body: { ...payload, closedAt: close?.payload.closedAt } };
}

export function listDependencyIds() {
  return [];
}

export function applyEntry(records, { record }) {
  records.insertRecord('shifts', record);
}

/** An opening that was merged is resent as the shift that its entries were moved to. */
export function buildResentFields({ payload, record: { id, openingCash } }) {
  return { id, payload: { ...payload, id, openingCash } };
}

export const errorHandlers = {
  shift_already_open: ({ outboxStore }, entry, error) =>
    outboxStore.getState().mergeShift(entry, error.details),
};
