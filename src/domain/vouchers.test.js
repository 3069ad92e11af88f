import voucherCases from '../../test-cases/voucher-cases.json';
import { buildVoucher } from '../test/builders';
import { findVoucherByCode, findVoucherError } from './vouchers';

test.each(voucherCases)('$name', ({ input: { voucher, ...sale }, expected }) => {
  expect(findVoucherError(voucher, sale)).toBe(expected.error);
});

test('finds a code whatever its case and outer spaces', () => {
  const voucher = buildVoucher({ code: 'HEMAT10' });

  expect(findVoucherByCode([buildVoucher({ code: 'HEMAT' }), voucher], ' hemat10 ')).toBe(voucher);
});
