import { resolveLanguage } from './languages';

test.each([
  ['id', 'id'],
  ['in', 'id'],
  ['en', 'en'],
  ['nl', 'en'],
])('follows a phone set to %s with %s', (languageCode, expected) => {
  expect(resolveLanguage('system', [{ languageCode }])).toBe(expected);
});

test("prefers the chosen language to the phone's", () => {
  expect(resolveLanguage('id', [{ languageCode: 'en' }])).toBe('id');
});
