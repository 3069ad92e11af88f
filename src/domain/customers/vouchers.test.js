import voucherCases from '../../../test-cases/voucher-cases.json';
import { buildVoucher } from '../../test/builders';
import { findVoucherByCode, findVoucherError } from './vouchers';

test.each(voucherCases)('$name', ({ input: { voucher, ...sale }, expected }) => {
  expect(findVoucherError(voucher && buildVoucher(voucher), sale)).toBe(expected.error);
});

test('finds a code whatever its case and outer spaces', () => {
  const voucher = buildVoucher({ code: 'HEMAT10' });

  expect(findVoucherByCode([buildVoucher({ code: 'HEMAT' }), voucher], ' hemat10 ')).toBe(voucher);
});

test('rejects a voucher of a kind that only a newer server knows', () => {
  const voucher = buildVoucher({ kind: 'newer_kind' });

  expect(findVoucherError(voucher, { subtotal: 50_000, businessDate: '2027-01-09' })).toBe(
    'voucher_unsupported',
  );
});
