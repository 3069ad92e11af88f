import {
  getInitials,
  joinDetails,
  matchesSearch,
  normalizeSearchText,
  preventReceiptNumberBreaks,
} from './text';

test.each([
  ['André', 'andre'],
  ['Ma’ruf', 'maruf'],
  ['  Yoga,   Pak ', 'yoga pak'],
])('normalizes "%s" to "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('matches the words of a query in any order', () => {
  expect(matchesSearch('Hot towel shave', 'shave hot')).toBe(true);
});

test('does not match when one word of the query is missing', () => {
  expect(matchesSearch('Hot towel shave', 'hot fade')).toBe(false);
});

test.each([
  ['Budi Santoso Putra', 'BS'],
  ['dimas', 'D'],
  ['Andi (kecil)', 'AK'],
  ['💈 Agus', '💈A'],
])('takes the initials of %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('leaves empty details out of a line of metadata', () => {
  expect(joinDetails(['Dimas', null, '', '24 min'])).toBe('Dimas · 24 min');
});

test.each([
  ['Paid on receipt B1-20270109-0142.', 'Paid on receipt B1-\u206020270109-\u20600142.'],
  ['B1-20270109-0142-R1', 'B1-\u206020270109-\u20600142-\u2060R1'],
  ['Walk-in · 0812-3456-7890', 'Walk-in · 0812-3456-7890'],
])('prevents line breaks only inside the receipt number of "%s"', (text, expected) => {
  expect(preventReceiptNumberBreaks(text)).toBe(expected);
});
