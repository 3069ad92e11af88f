import amountCases from '../../test-cases/amount-cases.json';
import {
  calculatePercentage,
  formatPercent,
  formatRupiah,
  formatSignedRupiah,
  parseAmount,
  parsePercent,
  regroupAmountText,
} from './money';

function typeAmount(characters) {
  return [...characters].reduce((text, character) => regroupAmountText(text, text + character), '');
}

test.each([
  [0, 'Rp0'],
  [500, 'Rp500'],
  [50_000, 'Rp50.000'],
  [999_999_999, 'Rp999.999.999'],
  [-100_000, '−Rp100.000'],
])('formats %d as %s', (amount, expected) => {
  expect(formatRupiah(amount)).toBe(expected);
});

test('marks a positive signed amount with a plus', () => {
  expect(formatSignedRupiah(5_000)).toBe('+Rp5.000');
});

test('writes an Indonesian percentage with a decimal comma', () => {
  expect(formatPercent(12.5, 'id')).toBe('12,5%');
});

test.each(amountCases.amounts)('parses the amount "$text" as $expected', ({ text, expected }) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(amountCases.percents)('parses the percent "$text" as $expected', ({ text, expected }) => {
  expect(parsePercent(text)).toBe(expected);
});

test('rounds half up where floating point would round down', () => {
  expect(calculatePercentage(90, 35)).toBe(32);
});

test('groups thousands while digits are typed', () => {
  expect(typeAmount('1250000')).toBe('1.250.000');
});

test.each(['50.000', '50,000', 'Rp 50.000,00', '050000'])(
  'reads %s typed one character at a time as 50000',
  (characters) => {
    expect(parseAmount(typeAmount(characters))).toBe(50_000);
  },
);

test('regroups thousands after the last digit is deleted', () => {
  expect(regroupAmountText('50.000', '50.00')).toBe('5.000');
});

test('leaves a pasted amount with cents unchanged', () => {
  expect(regroupAmountText('', '50000.00')).toBe('50000.00');
});
