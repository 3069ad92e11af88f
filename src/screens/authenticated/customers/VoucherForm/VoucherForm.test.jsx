import { screen } from '@testing-library/react-native';

import { buildVoucher, createErrorResponse } from '../../../../test/builders';
import {
  fillFields,
  pressAndLoseResponse,
  pressButton,
  pressControl,
  setSwitch,
} from '../../../../test/interactions';
import { createRecordStubs } from '../../../../test/recordStubs';
import { renderScreen } from '../../../../test/renderScreen';
import { VoucherFormScreen } from '.';

const VOUCHER = buildVoucher({ kind: 'amount', value: 15_000, minSpend: 50_000, maxUses: 20 });

function renderForm({ voucherId, stubs } = {}) {
  return renderScreen(VoucherFormScreen, {
    params: { voucherId },
    records: { vouchers: [VOUCHER] },
    stubs: { ...createRecordStubs('vouchers', buildVoucher), ...stubs },
  });
}

/** Presses Save and returns the server's newest voucher. */
async function saveVoucher(server) {
  await pressButton('Save');
  await screen.findByText(/^Voucher .+ saved$/);
  return server.getRecords('vouchers').at(-1);
}

test('creates a percent voucher without limits', async () => {
  const { server } = await renderForm();

  await fillFields({ Code: ' baru ', Value: '12,5' });

  expect(await saveVoucher(server)).toMatchObject({
    code: 'BARU',
    kind: 'percent',
    value: 12.5,
    minSpend: 0,
    maxUses: null,
    oncePerCustomer: false,
  });
});

test('creates an amount voucher with limits', async () => {
  const { server } = await renderForm();

  await pressControl('radio', 'Fixed amount');
  await fillFields({ Code: 'BARU', Value: '10.000', 'Minimum spend': '60000', 'Usage limit': '5' });

  expect(await saveVoucher(server)).toMatchObject({
    kind: 'amount',
    value: 10_000,
    minSpend: 60_000,
    maxUses: 5,
  });
});

test('pausing a voucher keeps its other fields', async () => {
  const { server } = await renderForm({ voucherId: VOUCHER.id });

  await setSwitch('Active', false);

  expect(await saveVoucher(server)).toEqual({ ...VOUCHER, active: false });
});

test('stores one voucher, with the corrected value, after a lost response', async () => {
  const device = await renderForm();
  await fillFields({ Code: 'BARU', Value: '50' });
  await pressAndLoseResponse(device, 'Save');

  await fillFields({ Value: '5' });
  await saveVoucher(device.server);

  expect(device.server.getRecords('vouchers')).toMatchObject([VOUCHER, { code: 'BARU', value: 5 }]);
});

test('an edit keeps a voucher paused that another phone paused', async () => {
  const { server } = await renderForm({ voucherId: VOUCHER.id });
  server.saveRecord('vouchers', { ...VOUCHER, active: false });

  await fillFields({ 'Usage limit': '30' });

  expect(await saveVoucher(server)).toMatchObject({ maxUses: 30, active: false });
});

test.each([
  [{ Value: '0' }, 'Enter more than 0%.'],
  [{ Value: '101' }, 'Enter at most 100%.'],
  [{ 'Usage limit': '0' }, 'Enter at least 1.'],
])('rejects %j', async (texts, expectedError) => {
  await renderForm();

  await fillFields(texts);
  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('rejects an end date before the start date', async () => {
  await renderForm();

  await pressButton(/Valid until/);
  await fillFields({ 'Picker value': '2020-01-01' });
  await pressButton(/confirm picker/i);
  await pressButton('Save');

  expect(screen.getByText('Choose a date on or after the start date.')).toBeOnTheScreen();
});

test('shows a taken code at its field', async () => {
  const errorResponse = createErrorResponse(409, 'voucher_code_taken', 'Rejected.', {
    fields: { code: 'This code is taken.' },
  });
  await renderForm({ stubs: { 'POST /vouchers': errorResponse } });

  await fillFields({ Code: 'HEMAT10', Value: '10' });
  await pressButton('Save');

  expect(await screen.findByText('This code is taken.')).toBeOnTheScreen();
});

test('deletes a voucher after a confirmation', async () => {
  await renderForm({
    voucherId: VOUCHER.id,
    stubs: { [`DELETE /vouchers/${VOUCHER.id}`]: VOUCHER },
  });

  await pressButton('Delete voucher');
  await pressButton('Delete');

  expect(await screen.findByText('Voucher HEMAT10 deleted')).toBeOnTheScreen();
});
