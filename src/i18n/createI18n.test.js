import { createI18n } from './createI18n';

test.each([
  ['en', 0, '0 items'],
  ['en', 1, '1 item'],
  ['en', 2, '2 items'],
  ['en', 1000, '1000 items'],
  ['id', 1, '1 item'],
  ['id', 2, '2 item'],
])('in %s, a count of %d reads "%s"', (language, count, expectedText) => {
  expect(createI18n(language).t('pos:cart.itemCount', { count })).toBe(expectedText);
});
