import { calculatePointsEarned } from '../../src/domain/customers/points';
import { calculateTotals } from '../../src/domain/selling/pricing';
import { canUseShift, sumCashierSales } from '../../src/domain/shifts/sharedDrawer';
import { calculateShiftSummary } from '../../src/domain/shifts/shiftSummary';
import {
  buildCashMovement,
  buildCustomer,
  buildReview,
  buildShift,
  buildTransaction,
  buildTransactionLine,
} from './builders';
import { createErrorResponse, HttpResponse } from './http';

/** Responds 200 with the record whose `key` matches the request's, or else 201 with a new one. */
function defineCreation(collection, key, buildRecord) {
  return (request) => {
    const { server, body } = request;
    const existing = server.getRecords(collection).find((record) => record[key] === body[key]);
    return existing ?? new HttpResponse(201, server.saveRecord(collection, buildRecord(request)));
  };
}

function pullChanges({ server, query, staff, device }) {
  const changes = server.getChanges(Number(query.since ?? 0));
  const isOwn = (record) =>
    device ? record.branchId === device.branchId : canUseShift(record, staff.id);
  return {
    ...changes,
    shifts: changes.shifts.filter(isOwn),
    hasMore: false,
    serverTime: new Date().toISOString(),
    currentStaff: staff,
    counter: device ? server.recordCounterSync(device, query) : null,
  };
}

function addShiftDetails(server, shift) {
  const listOfShift = (name) =>
    server.getRecords(name).filter(({ shiftId }) => shiftId === shift.id);
  const cashMovements = listOfShift('cashMovements');
  const refunds = listOfShift('refunds');
  const totals = calculateShiftSummary({
    ...shift,
    sales: listOfShift('transactions'),
    refunds,
    cashMovements,
  });
  const cashierSales = shift.isShared ? sumCashierSales(listOfShift('transactions'), refunds) : [];
  const summary = { ...totals, commissions: [], cashierSales };
  return {
    ...shift,
    summary,
    adjustedSummary: summary,
    cashMovements,
    refunds,
    adjustments: [],
    pendingReviewAmount: 0,
    pendingReviewCash: 0,
  };
}

function openShift({ server, body, staff }) {
  const shift = server
    .getRecords('shifts')
    .filter((record) => canUseShift(record, staff.id) && record.branchId === body.branchId)
    .find(({ status }) => status === 'open');
  if (shift && (!body.closedAt || body.closedAt > shift.openedAt)) {
    const details = { shiftId: shift.id, openingCash: shift.openingCash };
    throw createErrorResponse(
      409,
      'shift_already_open',
      'You already have an open shift.',
      details,
    );
  }
  const status = body.closedAt ? 'uncounted' : 'open';
  return addShiftDetails(
    server,
    buildShift({ ...body, status, cashierId: staff.id, cashierName: staff.name }),
  );
}

function closeShift({ server, body: { shiftId, countedCash, closedAt, reason = null } }) {
  const shift = {
    ...server.getRecord('shifts', shiftId),
    status: 'closed',
    countedCash,
    closedAt: closedAt ?? new Date().toISOString(),
    closeReason: reason,
  };
  return server.saveRecord('shifts', addShiftDetails(server, shift));
}

function updateCustomerAndVoucher(server, { sale, customer, voucher }) {
  if (voucher) server.saveRecord('vouchers', { ...voucher, usedCount: voucher.usedCount + 1 });
  if (!customer) return;
  server.saveRecord('customers', {
    ...customer,
    pointsBalance: sale.pointsBalanceAfter,
    visitCount: customer.visitCount + 1,
    lastVisitAt: sale.createdAt,
  });
}

function completeTickets(server, sale) {
  for (const ticket of server.getRecords('queue')) {
    if (!sale.queueTicketIds?.includes(ticket.id) || ticket.status === 'cancelled') continue;
    server.saveRecord('queue', { ...ticket, status: 'done', finishedAt: sale.createdAt });
  }
}

function recordSale({ server, body: { receiptNo, ...body }, staff }) {
  const [business] = server.getRecords('business');
  const customer = server.getRecord('customers', body.customerId);
  const voucher = server.getRecord('vouchers', body.voucherId);
  const getStaffName = (staffId) => server.getRecord('staff', staffId)?.name ?? null;
  const { totalBeforePoints, ...totals } = calculateTotals({
    ...body,
    manualDiscount: { kind: 'amount', value: body.manualDiscount ?? 0 },
    voucher,
    pointValue: business.pointValue,
  });
  const pointsEarned = calculatePointsEarned({ ...business, total: totals.total, customer });
  const sale = buildTransaction({
    ...body,
    ...totals,
    branchId: server.getRecord('shifts', body.shiftId).branchId,
    cashierId: staff.id,
    cashierName: staff.name,
    customerName: customer?.name ?? null,
    voucherCode: voucher?.code ?? null,
    tipBarberName: getStaffName(body.tipBarberId),
    change: body.amountPaid - totals.total - (body.tipAmount ?? 0),
    pointsEarned,
    pointsBalanceAfter:
      customer && customer.pointsBalance + pointsEarned - (body.pointsRedeemed ?? 0),
    lines: body.lines.map(({ barberId = null, ...line }) =>
      buildTransactionLine({
        ...line,
        name: server.getRecord('services', line.serviceId)?.name ?? '',
        barberId,
        barberName: getStaffName(barberId),
      }),
    ),
  });
  updateCustomerAndVoucher(server, { sale, customer, voucher });
  completeTickets(server, sale);
  const counter = String(server.getRecords('transactions').length + 1).padStart(4, '0');
  return { ...sale, receiptNo: receiptNo ?? sale.receiptNo.replace(/\d+$/, counter) };
}

function createReview({ server, body }) {
  const { shiftId = null, total, amount } = body.payload;
  const staffName = server.getRecord('staff', body.staffId).name;
  return buildReview({ ...body, staffName, shiftId, amount: total ?? amount ?? 0 });
}

/** The routes that the sync engine calls. */
export const syncRoutes = {
  'GET /sync': pullChanges,
  'POST /shifts/open': defineCreation('shifts', 'id', openShift),
  'POST /shifts/close': closeShift,
  'POST /shifts/:shiftId/cash-movements': defineCreation(
    'cashMovements',
    'id',
    ({ body, params, staff }) => buildCashMovement({ ...body, ...params, cashierId: staff.id }),
  ),
  'POST /customers': defineCreation('customers', 'id', ({ body }) => buildCustomer(body)),
  'POST /transactions': defineCreation('transactions', 'clientId', recordSale),
  'POST /reviews': defineCreation('reviews', 'clientId', createReview),
};
