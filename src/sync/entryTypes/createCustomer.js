export function buildEntry(origin, { id, name, phone, notes }) {
  const payload = { id, name, phone: phone || null, notes: notes ?? '' };
  const record = {
    ...payload,
    pointsBalance: 0,
    visitCount: 0,
    lastVisitAt: null,
    archived: false,
    createdAt: origin.createdAt,
  };
  return { id, payload, record };
}

export function buildRequest({ payload }) {
  return { path: '/customers', body: payload };
}

export function listDependencyIds() {
  return [];
}

export function applyEntry(records, { record }) {
  records.insertRecord('customers', record);
}
