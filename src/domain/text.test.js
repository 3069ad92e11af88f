import { getInitials, joinDetails, matchesSearch, normalizeSearchText } from './text';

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
