import { screen } from '@testing-library/react-native';

import { BARBER, BRANCH } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { buildPaidPayslip, buildPaySummary, PAY_CORRECTION } from '../../../../test/payroll';
import { renderScreen } from '../../../../test/renderScreen';
import { MyPayScreen } from '.';

const RATES_ROUTE = 'PATCH /staff/:id/pay-rates';

async function renderPay({ summary, payslips = [], tips = [], corrections = [], ...options } = {}) {
  const view = await renderScreen(MyPayScreen, {
    role: 'barber',
    stubs: {
      'GET /staff/:id/pay': buildPaySummary(summary),
      'GET /staff/:id/tips': { items: tips },
      'GET /staff/:id/payouts': { items: [] },
      'GET /staff/:id/pay-corrections': { items: corrections },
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

  expect(await screen.findByText('Haircut · B1-20250303-0007')).toBeOnTheScreen();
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
