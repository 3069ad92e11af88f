import { screen } from '@testing-library/react-native';

import { buildVoucher } from '../../../../test/builders';
import { fillFields, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { VouchersScreen } from '.';

const renderVouchers = (...vouchers) => renderScreen(VouchersScreen, { records: { vouchers } });

test('offers to add the first voucher', async () => {
  const { getCurrentRoute } = await renderVouchers();

  await pressButton('Add voucher');

  expect(getCurrentRoute().name).toBe('VoucherForm');
});

test("shows a voucher's terms and usage", async () => {
  await renderVouchers(buildVoucher({ minSpend: 50_000, usedCount: 3, maxUses: 20 }));

  expect(screen.getByText('10% off · min. spend Rp50.000')).toBeOnTheScreen();
  expect(screen.getByText('3 of 20 used')).toBeOnTheScreen();
});

test.each([
  ['Active', {}],
  ['Inactive', { active: false }],
  ['Scheduled', { validFrom: '2099-01-01' }],
  ['Expired', { validTo: '2020-12-31' }],
  ['Used up', { usedCount: 5, maxUses: 5 }],
])('shows the status %s', async (expectedStatus, fields) => {
  await renderVouchers(buildVoucher(fields));

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('lists usable vouchers first', async () => {
  await renderVouchers(
    buildVoucher({ code: 'HEMAT1', active: false }),
    buildVoucher({ code: 'HEMAT2' }),
  );

  expect(screen.getAllByText(/^HEMAT/)[0]).toHaveTextContent('HEMAT2');
});

test('shows a search without results', async () => {
  await renderVouchers(buildVoucher());

  await fillFields({ 'Search by code': 'lebaran' });

  expect(screen.getByText('No results for “lebaran”')).toBeOnTheScreen();
});

test('opens a voucher for editing', async () => {
  const voucher = buildVoucher();
  const { getCurrentRoute } = await renderVouchers(voucher);

  await pressButton(/HEMAT10/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'VoucherForm',
    params: { voucherId: voucher.id },
  });
});
