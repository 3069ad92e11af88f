// Records that differ from what happened at the drawer. Each adds the Admin's remedy to `mistakes`.
import { randomUUID } from 'node:crypto';

import { buildRandomSale, recordExpense, saveSale } from './cashierActions';
import { postRefund } from './corrections';
import { fetchAllItems, fetchShiftDetails } from './shop';

const REASON = 'Entered by mistake';

export async function enterDuplicateSale(step) {
  const sale = await buildRandomSale(step);
  if (!(await saveSale(step, sale, { cashAmount: 0 }))) return;
  step.mistakes.push({
    clientId: sale.payload.clientId,
    async fix({ id, shiftId }) {
      const { api } = step.shop;
      const { status } = await api.get(`/shifts/${shiftId}`);
      await api.post(`/transactions/${id}/void`, { reason: REASON, wasMoneyReceived: false });
      step.countEvent(
        status === 'closed' ? 'voidDuplicateOnClosedShift' : 'voidDuplicateOnOpenShift',
      );
    },
  });
}

/** The customer of a cash sale really pays by QRIS, and any other really pays in cash. */
export async function enterWrongMethod(step) {
  const sale = await buildRandomSale(step);
  const { clientId, method, total, tipAmount } = sale.payload;
  const realMethod = method === 'cash' ? 'qris' : 'cash';
  const cashAmount = realMethod === 'cash' ? total + tipAmount : 0;
  if (!(await saveSale(step, sale, { cashAmount }))) return;
  step.mistakes.push({
    clientId,
    async fix({ id }) {
      const correction = { id: randomUUID(), reason: REASON, method: realMethod };
      await step.shop.api.post(`/transactions/${id}/corrections`, correction);
      step.countEvent('correctMethod');
    },
  });
}

export async function enterUnpaidExpense(step) {
  const { id } = await recordExpense(step);
  step.mistakes.push({
    clientId: id,
    async fix() {
      await step.shop.api.post(`/cash-movements/${id}/void`, { reason: REASON });
      step.countEvent('voidCashMovement');
    },
  });
}

export async function enterUnpaidRefund(step) {
  const { sale, refund } = await postRefund(step);
  if (!refund) return;
  step.mistakes.push({
    clientId: sale.clientId,
    async fix() {
      await step.shop.api.post(`/refunds/${refund.id}/void`, { reason: REASON });
      step.countEvent('voidRefund');
    },
  });
}

async function fetchCashMovements(api) {
  return (await fetchShiftDetails(api)).flatMap(({ cashMovements, adjustments }) => [
    ...cashMovements,
    ...adjustments.flatMap((adjustment) => adjustment.cashMovement ?? []),
  ]);
}

/** Fixes each mistake whose record has reached the server. */
export async function fixMistakes({ shop: { api }, mistakes }) {
  const records = [
    ...(await fetchAllItems(api, '/transactions')),
    ...(await fetchCashMovements(api)),
  ];
  for (const mistake of mistakes.splice(0)) {
    const record = records.find(({ id, clientId = id }) => clientId === mistake.clientId);
    if (record) await mistake.fix(record);
    else mistakes.push(mistake);
  }
}
