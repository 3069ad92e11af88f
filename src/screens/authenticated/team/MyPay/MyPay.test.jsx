import { screen } from '@testing-library/react-native';

import { preventReceiptNumberBreaks } from '../../../../domain/text';
import { BARBER, BRANCH } from '../../../../test/builders';
import { fillFields, pressButton, setSwitch } from '../../../../test/interactions';
import {
  buildPaidPayslip,
  buildPaySummary,
  PAY_CORRECTION,
  VOIDED_SALE,
} from '../../../../test/payroll';
import { renderScreen } from '../../../../test/renderScreen';
import { MyPayScreen } from '.';

const RATES_ROUTE = 'PATCH /staff/:id/pay-rates';
const AS_ADMIN = { role: 'admin', params: { staffId: BARBER.id } };
const OLD_RATES = { monthlyBasePay: 2_000_000, dailyAllowance: 0, dailyMinimum: 0 };
const NEW_RATES = { ...OLD_RATES, monthlyBasePay: 3_000_000 };
const RAISE = {
  rates: NEW_RATES,
  rateHistory: [
    { ...OLD_RATES, effectiveFrom: '1970-01-01' },
    { ...NEW_RATES, effectiveFrom: '2025-01-09' },
  ],
};

async function renderPay({
  summary,
  payslips = [],
  tips = [],
  corrections = [],
  advances = [],
  ...options
} = {}) {
  const view = await renderScreen(MyPayScreen, {
    role: 'barber',
    stubs: {
      'GET /staff/:id/pay': buildPaySummary(summary),
      'GET /staff/:id/tips': { items: tips },
      'GET /staff/:id/payouts': { items: [] },
      'GET /staff/:id/pay-corrections': { items: corrections },
      'GET /staff/:id/advances': { items: advances },
      'GET /payslips': { items: payslips },
      [RATES_ROUTE]: ({ body }) => body,
    },
    ...options,
  });
  await screen.findByText('No cash taken');
  return view;
}

test('shows the advance balance as a deduction', async () => {
  await renderPay({ summary: { advanceBalance: 150_000 } });

  expect(screen.getByLabelText('Advance balance: −Rp150.000')).toBeOnTheScreen();
});

test('marks a tip that a payslip has settled', async () => {
  const tip = {
    id: 'tip-1',
    branchId: BRANCH.id,
    businessDate: '2025-03-03',
    createdAt: '2025-03-03T07:32:00Z',
    amount: 10_000,
    payslipId: 'payslip-1',
  };
  await renderPay({ tips: [tip] });

  expect(await screen.findByText('Settled')).toBeOnTheScreen();
});

test('names the sale behind a correction', async () => {
  await renderPay({ corrections: [PAY_CORRECTION] });

  const detail = preventReceiptNumberBreaks('Haircut · B1-20250303-0007');
  expect(await screen.findByText(detail)).toBeOnTheScreen();
});

test('opens a payslip', async () => {
  const payslip = buildPaidPayslip();
  const { getCurrentRoute } = await renderPay({ payslips: [payslip] });

  await pressButton(/1–31 Mar 2025/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'PayslipDetail',
    params: { payslipId: payslip.id },
  });
});

test('shows a barber their rates read-only', async () => {
  await renderPay({ summary: { rates: { monthlyBasePay: 600_000, dailyAllowance: 0 } } });

  expect(screen.getByLabelText('Base pay per month: Rp600.000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('sends only the rate that the Admin changed', async () => {
  const { server } = await renderPay({ role: 'admin', params: { staffId: BARBER.id } });

  await pressButton('Edit');
  await fillFields({ 'Allowance per day': '25000' });
  await pressButton('Save');

  await screen.findByText('Pay settings saved');
  const [{ params, body }] = server.getRequests(RATES_ROUTE);
  expect([params.id, body]).toEqual([BARBER.id, { dailyAllowance: 25_000 }]);
});

test('backdates the current rates when only their date changes', async () => {
  const { server } = await renderPay({ ...AS_ADMIN, summary: RAISE });

  await pressButton('Edit');
  await pressButton('Applies from');
  await fillFields({ 'Picker value': '2025-01-01' });
  await pressButton(/confirm picker/i);
  await pressButton('Save');

  await screen.findByText('Pay settings saved');
  expect(server.getRequests(RATES_ROUTE)[0].body).toEqual({
    ...NEW_RATES,
    effectiveFrom: '2025-01-01',
  });
});

test('corrects earlier rates under their own date', async () => {
  const { server } = await renderPay({ ...AS_ADMIN, summary: RAISE });

  await pressButton(/Rate history/);
  await pressButton(/From the start/);
  await fillFields({ 'Base pay per month': '2100000' });
  await pressButton('Save');

  await screen.findByText('Pay settings saved');
  expect(server.getRequests(RATES_ROUTE)[0].body).toEqual({
    monthlyBasePay: 2_100_000,
    effectiveFrom: '1970-01-01',
  });
});

test('marks a person as paid daily, and sends no other setting', async () => {
  const route = 'PATCH /staff/:id/pay-settings';
  const { server } = await renderPay(AS_ADMIN);
  server.stubRoute(route, {});

  await pressButton(/More pay settings/);
  await setSwitch('Paid daily', true);
  await pressButton('Save');

  await screen.findByText('Pay settings saved');
  expect(server.getRequests(route)[0].body).toEqual({ isPaidDaily: true });
});

test('records an advance with its instalment', async () => {
  const route = 'POST /staff/:id/advances';
  const { server } = await renderPay(AS_ADMIN);
  server.stubRoute(route, ({ body }) => body);

  await pressButton('Record advance');
  await fillFields({ Amount: '2000000', 'Instalment per payslip': '500000' });
  await pressButton('Save');

  await screen.findByText('Advance of Rp2.000.000 recorded');
  expect(server.getRequests(route)[0].body).toMatchObject({
    amount: 2_000_000,
    instalment: 500_000,
  });
});

test('lets a barber open the voided sale behind a deduction', async () => {
  await renderPay({ summary: { voidedSales: [VOIDED_SALE] } });

  await pressButton(/B1-20250303-0007/);

  expect(screen.getByLabelText('Taken off pay: −Rp25.000')).toBeOnTheScreen();
  expect(screen.getByText('Charged twice')).toBeOnTheScreen();
});
