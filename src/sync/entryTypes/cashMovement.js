export function buildEntry(origin, { shiftId, ...movement }) {
  const payload = { ...movement, createdAt: origin.createdAt };
  const record = { ...payload, shiftId, branchId: origin.branchId, cashierId: origin.staff.id };
  return { id: movement.id, shiftId, payload, record };
}

export function buildRequest({ shiftId, payload }) {
  return { path: `/shifts/${shiftId}/cash-movements`, body: payload };
}

export function listDependencyIds({ shiftId }) {
  return [shiftId];
}

export function applyEntry(records, { record }) {
  records.insertRecord('cashMovements', record);
}

export function buildReviewPayload({ shiftId, payload }) {
  return { ...payload, shiftId };
}
