import { screen, waitFor } from '@testing-library/react-native';

import { BARBER } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { buildDraft, buildPaySummary } from '../../../../test/payroll';
import { renderScreen } from '../../../../test/renderScreen';
import { PayslipFormScreen } from '.';

function renderForm(summaryFields) {
  return renderScreen(PayslipFormScreen, {
    params: { staffId: BARBER.id },
    stubs: {
      'GET /staff/:id/pay': buildPaySummary({ paidThrough: '2025-02-28', ...summaryFields }),
      'POST /payslips': buildDraft(),
    },
  });
}

test('creates a draft for the period after the last paid one', async () => {
  const { server, getCurrentRoute } = await renderForm();

  await pressButton('Create draft');

  await waitFor(() => expect(getCurrentRoute().name).toBe('PayslipDetail'));
  expect(server.getRequests('POST /payslips')).toMatchObject([
    { body: { staffId: BARBER.id, periodFrom: '2025-03-01', periodTo: '2025-03-31' } },
  ]);
});

test('rejects a period that ends before it starts', async () => {
  await renderForm();
  await pressButton(/^To/);
  await fillFields({ 'Picker value': '2025-02-01' });
  await pressButton(/confirm picker/i);

  await pressButton('Create draft');

  expect(screen.getByText('Choose a date on or after the start date.')).toBeOnTheScreen();
});

test('offers the existing draft instead of a second one', async () => {
  const { getCurrentRoute } = await renderForm({ draftId: 'payslip-7' });

  await pressButton('Open draft');

  expect(getCurrentRoute().params).toEqual({ payslipId: 'payslip-7' });
});

test('names skipped dates as unpaid, and offers them next', async () => {
  const skipped = { periodFrom: '2025-01-01', periodTo: '2025-01-03' };
  const { server } = await renderForm({ paidThrough: '2025-01-10', unpaidPeriods: [skipped] });
  await screen.findByText(/Not paid yet: 1–3 Jan/);

  await pressButton('Create draft');

  await waitFor(() =>
    expect(server.getRequests('POST /payslips')).toMatchObject([{ body: skipped }]),
  );
});
