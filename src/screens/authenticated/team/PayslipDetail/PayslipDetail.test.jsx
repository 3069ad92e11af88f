import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/builders';
import {
  confirmAction,
  fillFields,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import {
  buildDraft,
  buildPaidPayslip,
  buildPayslipStubs,
  PAY_CORRECTION,
} from '../../../../test/payroll';
import { renderScreen } from '../../../../test/renderScreen';
import { PayslipDetailScreen } from '.';

const DETAIL_ROUTE = 'GET /payslips/:id';
const PAY_ROUTE = 'POST /payslips/:id/pay';
const ADJUST_ROUTE = 'POST /payslips/:id/adjustments';

const CHANGED_DRAFT = buildDraft({ breakdown: { tips: 20_000, netPay: 520_000 } });
const ADJUSTED_DRAFT = buildDraft({
  adjustments: [{ id: 'adjustment-1', label: 'Uniform', amount: -75_000 }],
});

async function renderPayslip(payslip = buildDraft(), options = {}) {
  const view = await renderScreen(PayslipDetailScreen, {
    params: { payslipId: payslip.id },
    stubs: buildPayslipStubs(payslip),
    ...options,
  });
  await screen.findByText('Net pay');
  return view;
}

/** Makes `route` succeed and leave `nextPayslip` on the server. */
function stubChange(server, route, nextPayslip) {
  server.stubRoute(route, () => {
    server.stubRoute(DETAIL_ROUTE, nextPayslip);
    return nextPayslip;
  });
}

test('lists each correction with its cause', async () => {
  await renderPayslip(buildDraft({ corrections: [PAY_CORRECTION] }));

  expect(screen.getByLabelText('Barber changed: −Rp20.000')).toBeOnTheScreen();
});

test('explains the allowance by its days and rate', async () => {
  const breakdown = { allowance: 75_000, allowanceDayCount: 3, dailyAllowance: 25_000 };
  await renderPayslip(buildDraft({ breakdown }));

  expect(screen.getByText('3 days at Rp25.000/day')).toBeOnTheScreen();
});

test('says how much carries into the next payslip', async () => {
  await renderPayslip(buildDraft({ breakdown: { netPay: 0, carriedForward: 30_000 } }));

  expect(screen.getByText(/Rp30.000 moves to the next payslip/)).toBeOnTheScreen();
});

test('sends a deduction as a negative amount', async () => {
  const { server } = await renderPayslip();
  stubChange(server, ADJUST_ROUTE, ADJUSTED_DRAFT);

  await pressButton('Add');
  await pressControl('radio', 'Deduction');
  await fillFields({ Description: 'Uniform', Amount: '75000' });
  await pressButton('Save');

  await screen.findByLabelText('Uniform: −Rp75.000');
  expect(server.getRequests(ADJUST_ROUTE)[0].body.amount).toBe(-75_000);
});

test('removes an adjustment', async () => {
  const { server } = await renderPayslip(ADJUSTED_DRAFT);
  stubChange(server, 'DELETE /payslips/:id/adjustments/adjustment-1', buildDraft());

  await pressButton('Remove Uniform');

  expect(await screen.findByText('Add a bonus or a deduction.')).toBeOnTheScreen();
});

test('offers no edits after the payment', async () => {
  const { server } = await renderPayslip();
  stubChange(server, PAY_ROUTE, buildPaidPayslip());

  await confirmAction('Mark as paid');

  await screen.findByText('Paid');
  expect(screen.queryByRole('button', { name: /^(Add|Edit|Delete draft)$/ })).toBeNull();
});

test('confirms the amount that the dialog opened with, despite a refetch', async () => {
  const { server, sync } = await renderPayslip();
  stubChange(server, PAY_ROUTE, buildPaidPayslip());
  await pressButton('Mark as paid');
  server.stubRoute(DETAIL_ROUTE, CHANGED_DRAFT);
  await sync();
  await screen.findByText('Tips', { includeHiddenElements: true });

  await pressButton('Mark as paid');

  await screen.findByText('Paid');
  expect(server.getRequests(PAY_ROUTE)[0].body).toEqual({ expectedNetPay: 500_000, shiftId: null });
});

test('shows the new amounts when the server rejects an outdated net pay', async () => {
  const { server } = await renderPayslip();
  server.stubRoute(DETAIL_ROUTE, CHANGED_DRAFT);
  server.stubRoute(PAY_ROUTE, () => {
    throw createErrorResponse(409, 'net_pay_changed', 'Net pay changed.');
  });

  await confirmAction('Mark as paid');

  expect(await screen.findByLabelText('Tips: Rp20.000')).toBeOnTheScreen();
  expect(screen.getByText('Net pay changed.')).toBeOnTheScreen();
});

test('disables the payment offline', async () => {
  const { goOffline } = await renderPayslip();

  await goOffline();

  expect(screen.getByRole('button', { name: 'Mark as paid' })).toBeDisabled();
});

test('closes after deleting the draft', async () => {
  const { server, getCurrentRoute } = await renderPayslip();
  server.stubRoute('DELETE /payslips/:id', buildDraft());

  await confirmAction('Delete draft');

  await screen.findByText('Draft deleted');
  expect(getCurrentRoute().name).toBe('Home');
});

test('lets a barber share their payslip as a PDF', async () => {
  const { adapters } = await renderPayslip(buildPaidPayslip(), { role: 'barber' });

  await pressButton('Share PDF');

  expect(adapters.pdf.documents[0].fileName).toBe('Payslip-Agus-2025-03-31.pdf');
  expect(adapters.sharing.shares).toMatchObject([{ mimeType: 'application/pdf' }]);
});
