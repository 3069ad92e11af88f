import cases from '../../../test-cases/search-cases.json';
import { matchesSaleSearch } from './saleSearch';

const DATE = '20270109';
const SALES = cases.clientIds.map((clientId, index) => ({
  clientId,
  counter: index + 1,
  receiptNo: `B1-${DATE}-000${index + 1}`,
}));

test.each(cases.searches)('searches by $name', ({ text, expectedCounters }) => {
  const matches = SALES.filter((sale) => matchesSaleSearch(sale, text.replace('{date}', DATE)));

  expect(matches.map(({ counter }) => counter)).toEqual(expectedCounters);
});

test('finds a pending sale by its provisional number', () => {
  const sale = { ...SALES[1], receiptNo: null };

  expect(matchesSaleSearch(sale, `B1-${DATE}-9F3A11C2`)).toBe(true);
});
