import cases from '../../test-cases/phone-cases.json';
import { formatPhone, normalizePhone } from './phone';

test.each(cases.normalization)('normalizes $name as the server does', ({ text, expected }) => {
  expect(normalizePhone(text)).toBe(expected);
});

test.each(cases.formatting)('formats $name as the server does', ({ phone, expected }) => {
  expect(formatPhone(phone)).toBe(expected);
});
