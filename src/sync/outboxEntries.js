// One builder per entry type. `payload` is the request body, and `record` is what the app shows
// until the server answers. `origin` is `{staff, branchId, businessDate, createdAt}`.
import { getSaleReference } from '../domain/receiptNumber';

function buildEntry({ staff, branchId, createdAt }, fields) {
  return {
    status: 'pending',
    businessId: staff.businessId,
    staffId: staff.id,
    staffName: staff.name,
    branchId,
    shiftId: null,
    createdAt,
    serverErrorCount: 0,
    error: null,
    ...fields,
  };
}

export function buildOpenShiftEntry(origin, { id, openingCash }) {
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
  return buildEntry(origin, { id, type: 'open_shift', shiftId: id, payload, record });
}

export function buildCustomerEntry(origin, { id, name, phone, notes }) {
  const payload = { id, name, phone: phone || null, notes: notes ?? '' };
  const record = {
    ...payload,
    pointsBalance: 0,
    visitCount: 0,
    lastVisitAt: null,
    archived: false,
    createdAt: origin.createdAt,
  };
  return buildEntry(origin, { id, type: 'create_customer', payload, record });
}

export function buildSaleEntry(origin, sale) {
  const { clientId, shiftId } = sale.payload;
  const payload = { ...sale.payload, createdAt: origin.createdAt };
  const record = {
    ...sale.payload,
    ...sale.record,
    id: null,
    receiptNo: null,
    reference: getSaleReference(payload),
    status: 'paid',
    branchId: origin.branchId,
    cashierId: origin.staff.id,
    cashierName: origin.staff.name,
    businessDate: origin.businessDate,
    createdAt: origin.createdAt,
  };
  return buildEntry(origin, { id: clientId, type: 'sale', shiftId, payload, record });
}

export function buildCashMovementEntry(origin, { shiftId, ...movement }) {
  const payload = { ...movement, createdAt: origin.createdAt };
  const record = { ...payload, shiftId, branchId: origin.branchId };
  return buildEntry(origin, { id: movement.id, type: 'cash_movement', shiftId, payload, record });
}

export function buildCloseShiftEntry(origin, { id, shiftId, countedCash }) {
  const closedAt = origin.createdAt;
  const payload = { shiftId, countedCash, closedAt };
  const record = { status: 'closed', countedCash, closedAt, summary: null };
  return buildEntry(origin, { id, type: 'close_shift', shiftId, payload, record });
}

/** Returns `entry` with every reference to its shift replaced by `shiftId`. */
export function moveEntryToShift(entry, shiftId) {
  const replaceShiftId = (fields) => ('shiftId' in fields ? { ...fields, shiftId } : fields);
  return {
    ...entry,
    shiftId,
    payload: replaceShiftId(entry.payload),
    record: replaceShiftId(entry.record),
  };
}
