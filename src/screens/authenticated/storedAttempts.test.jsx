// Records that cannot be edited. Each stub returns what the first attempt stored.
import { screen } from '@testing-library/react-native';

import { BARBER, BRANCH, buildService } from '../../test/builders';
import {
  fillFields,
  pressAndLoseResponse,
  pressButton,
  pressControl,
} from '../../test/interactions';
import { buildDraft, buildPaySummary } from '../../test/payroll';
import { renderScreen } from '../../test/renderScreen';
import { StockDetailScreen } from './settings/StockDetail';
import { PayslipDetailScreen } from './team/PayslipDetail';
import { PayslipFormScreen } from './team/PayslipForm';

test('a corrected adjustment shows the stored one', async () => {
  const draft = buildDraft();
  const device = await renderScreen(PayslipDetailScreen, {
    params: { payslipId: draft.id },
    stubs: {
      'GET /payslips/:id': draft,
      'POST /payslips/:id/adjustments': { label: 'Uniform', amount: 500_000 },
    },
  });
  await pressButton('Add');
  await fillFields({ Description: 'Uniform', Amount: '500000' });
  await pressAndLoseResponse(device, 'Save');

  await pressControl('radio', 'Deduction');
  await fillFields({ Amount: '50000' });
  await pressButton('Save');

  expect(await screen.findByText(/“Uniform”, an addition of Rp500\.000/)).toBeOnTheScreen();
});

test('a corrected stock receipt shows the stored quantity', async () => {
  const pomade = buildService({ type: 'product', trackStock: true });
  const movement = { branchId: BRANCH.id, serviceId: pomade.id, delta: 120, countedQuantity: null };
  const device = await renderScreen(StockDetailScreen, {
    params: { serviceId: pomade.id },
    records: { services: [pomade] },
    stubs: { 'GET /stock-movements': { items: [] }, 'POST /stock-movements': movement },
  });
  await pressButton('Receive');
  await fillFields({ 'Quantity received': '120' });
  await pressAndLoseResponse(device, 'Save');

  await fillFields({ 'Quantity received': '12' });
  await pressButton('Save');

  expect(await screen.findByText(/120 pcs received/)).toBeOnTheScreen();
});

test('a corrected pay period shows the stored one', async () => {
  const device = await renderScreen(PayslipFormScreen, {
    params: { staffId: BARBER.id },
    stubs: {
      'GET /staff/:id/pay': buildPaySummary({ paidThrough: '2025-02-28' }),
      'POST /payslips': buildDraft({ periodFrom: '2025-03-01', periodTo: '2025-03-31' }),
    },
  });
  await pressAndLoseResponse(device, 'Create draft');

  await pressControl('radio', 'Last month');
  await pressButton('Create draft');

  expect(await screen.findByText(/a draft for 1–31 Mar 2025/)).toBeOnTheScreen();
});
