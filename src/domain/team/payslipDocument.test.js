import { buildDocumentContext, getRows } from '../../test/documents';
import { buildPaidPayslip } from '../../test/payroll';
import { buildPayslipDocument } from './payslipDocument';

function buildRows(fields) {
  const payslip = buildPaidPayslip(fields);
  return getRows(buildPayslipDocument({ ...buildDocumentContext(), payslip }));
}

test.each([
  ['commission', 'Commission', '7.000'],
  ['earlierCommission', 'Earlier commission', '7.000'],
  ['tips', 'Tips', '7.000'],
  ['basePay', 'Base pay', '7.000'],
  ['allowance', 'Allowance', '7.000'],
  ['advances', 'Advances', '-7.000'],
  ['broughtForward', 'Left from last payslip', '-7.000'],
  ['tipPayouts', 'Tips already paid out', '-7.000'],
  ['voidedCommission', 'Voided commission', '-7.000'],
  ['voidedTips', 'Voided tips', '-7.000'],
  ['carriedForward', 'To next payslip', '-7.000'],
  ['netPay', 'Net pay', 'Rp7.000'],
])('lists %s with its sign', (field, label, expected) => {
  expect(buildRows({ breakdown: { [field]: 7_000 } })[label]).toBe(expected);
});

test('lists each adjustment by its label', () => {
  const adjustments = [{ id: 'adjustment-1', label: 'Uniform', amount: -75_000 }];

  expect(buildRows({ adjustments }).Uniform).toBe('-75.000');
});

test('omits a section without amounts', () => {
  expect(buildRows()).not.toHaveProperty('Deductions');
});

test("dates the payment in the branch's time zone", () => {
  expect(buildRows()['Paid on']).toBe('1 Apr 2025');
});
