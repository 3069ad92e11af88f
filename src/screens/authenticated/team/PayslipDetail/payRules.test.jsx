import { screen, within } from '@testing-library/react-native';

import { pressButton, pressControl, setSwitch } from '../../../../test/interactions';
import { buildDraft, buildPaidPayslip, buildPayslipStubs } from '../../../../test/payroll';
import { renderScreen } from '../../../../test/renderScreen';
import { OPEN_SHIFT } from '../../../../test/sales';
import { PayslipDetailScreen } from '.';

const PAY_ROUTE = 'POST /payslips/:id/pay';
const UPDATE_ROUTE = 'PATCH /payslips/:id';
const FIRST_DRAFT = { earlierAmounts: { earnings: 900_000, advances: 0 } };

async function renderDraft(fields, options) {
  const draft = buildDraft(fields);
  const view = await renderScreen(PayslipDetailScreen, {
    params: { payslipId: draft.id },
    stubs: { ...buildPayslipStubs(draft, options), [UPDATE_ROUTE]: draft },
  });
  await screen.findByText('Pay settings');
  return view;
}

async function payFromDrawer(paidFields) {
  const { server } = await renderDraft({}, { openShifts: [OPEN_SHIFT] });
  server.stubRoute(PAY_ROUTE, buildPaidPayslip(paidFields));
  await pressButton('Mark as paid');
  await pressControl('radio', /'s drawer/);
  await pressButton('Mark as paid');
  return server;
}

test('names a shared drawer, and not the cashier who opened it', async () => {
  await renderDraft({}, { openShifts: [{ ...OPEN_SHIFT, isShared: true }] });

  await pressButton('Mark as paid');

  expect(await screen.findByRole('radio', { name: /Shared drawer/ })).toBeOnTheScreen();
});

test('shows an instalment with what is left for later', async () => {
  await renderDraft({ breakdown: { advances: 2_000_000, deferredAdvances: 1_500_000 } });

  expect(screen.getByLabelText('Advance instalment: −Rp500.000')).toBeOnTheScreen();
  expect(screen.getByText('Rp1.500.000 is left for later payslips')).toBeOnTheScreen();
});

test('shows an advance after the period as still owed, and can deduct it', async () => {
  const { server } = await renderDraft({ laterAdvances: 300_000 });
  expect(screen.getByLabelText('Still owed after this payslip: Rp300.000')).toBeOnTheScreen();

  await setSwitch('Deduct everything now', true);

  expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { deductsAllAdvances: true } }]);
});

test('does not pay a first payslip before its question is answered', async () => {
  await renderDraft(FIRST_DRAFT);

  expect(screen.getByText(/before 1 Mar 2025 already paid/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as paid' })).toBeDisabled();
});

test('saves the answer that earlier earnings were already paid', async () => {
  const { server } = await renderDraft(FIRST_DRAFT);

  await pressControl('radio', /Yes, all settled/);

  expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { earlierPay: 'all_settled' } }]);
});

test('confirms a future period with its dates and a warning', async () => {
  await renderDraft({ periodFrom: '2099-01-01', periodTo: '2099-12-31' });

  await pressButton('Mark as paid');

  const dialog = within(screen.getByLabelText('Pay Agus Rp500.000?'));
  expect(dialog.getByText(/For 1 Jan.+31 Dec 2099/)).toBeOnTheScreen();
  expect(dialog.getByText(/365 days of this period are still in the future/)).toBeOnTheScreen();
});

test('names the dates that a draft would skip', async () => {
  const rates = { monthlyBasePay: 3_100_000, dailyAllowance: 0, dailyMinimum: 0 };
  const period = { periodFrom: '2025-01-04', periodTo: '2025-01-10' };

  await renderDraft(period, { summary: { rates, paidThrough: '2024-12-31' } });

  expect(screen.getByText(/Not paid yet: 1–3 Jan/)).toBeOnTheScreen();
});

test('pays from the chosen drawer', async () => {
  const server = await payFromDrawer({ shiftId: OPEN_SHIFT.id });

  await screen.findByText("Agus's payslip is paid");
  expect(server.getRequests(PAY_ROUTE)[0].body.shiftId).toBe(OPEN_SHIFT.id);
});

test('says that no cash left if an earlier attempt paid without the drawer', async () => {
  await payFromDrawer({ shiftId: null });

  expect(await screen.findByText(/already paid, not from a drawer/)).toBeOnTheScreen();
});
