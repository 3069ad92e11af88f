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

export function buildRequest({ payload }) {
  return { path: '/shifts/open', body: payload };
}

export function listDependencyIds() {
  return [];
}

export function applyEntry(records, { record }) {
  records.insertRecord('shifts', record);
}

export const errorHandlers = {
  shift_already_open: ({ outboxStore }, entry, error) =>
    outboxStore.getState().mergeShift(entry, error.details),
};
