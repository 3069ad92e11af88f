// Which outbox entries a session sends, and in whose name. `session` is `{staff, counter}`.

export function getBusinessId({ staff, counter }) {
  return (counter?.device ?? staff)?.businessId;
}

/**
 * A counter sends every entry of its branch, whoever made it. A person sends the entries that they
 * made while signed in, and those of a revoked counter that they have chosen to upload.
 */
export function isSessionEntry(session, entry) {
  const { staff, counter } = session;
  if (counter) return entry.branchId === counter.device.branchId;
  const senderId = entry.deviceId ? entry.uploaderId : entry.staffId;
  return staff !== null && senderId === staff.id;
}

export function buildOperatorHeaders({ counter }, { staffId, deviceId }) {
  if (counter) return { 'X-Operator-Id': staffId };
  return deviceId ? { 'X-Operator-Id': staffId, 'X-Device-Id': deviceId } : {};
}
