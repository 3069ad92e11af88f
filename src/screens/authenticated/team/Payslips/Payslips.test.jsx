import { screen } from '@testing-library/react-native';

import { BARBER } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { buildDraft, buildPaidPayslip } from '../../../../test/payroll';
import { renderScreen } from '../../../../test/renderScreen';
import { PayslipsScreen } from '.';

function renderPayslips(...items) {
  return renderScreen(PayslipsScreen, {
    stubs: { 'GET /payslips': { items } },
    screens: { PayslipForm: () => null },
  });
}

test('lists a paid payslip with its net pay under its month', async () => {
  await renderPayslips(buildPaidPayslip());

  expect(await screen.findByText('March 2025')).toBeOnTheScreen();
  expect(screen.getByText('Rp500.000')).toBeOnTheScreen();
});

test('lists a draft without an amount', async () => {
  await renderPayslips(buildDraft());

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
  expect(screen.queryByText(/^Rp/)).toBeNull();
});

test('starts the first payslip from the empty state', async () => {
  const { getCurrentRoute } = await renderPayslips();

  await pressButton('New payslip');
  await pressButton(/Agus/);

  expect(getCurrentRoute()).toMatchObject({ name: 'PayslipForm', params: { staffId: BARBER.id } });
});

test("opens a person's pay", async () => {
  const { getCurrentRoute } = await renderPayslips();

  await pressControl('radio', 'By person');
  await pressButton(/Agus/);

  expect(getCurrentRoute()).toMatchObject({ name: 'MyPay', params: { staffId: BARBER.id } });
});
