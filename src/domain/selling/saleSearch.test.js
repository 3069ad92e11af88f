import cases from '../../../test-cases/search-cases.json';
import { matchesSaleSearch } from './saleSearch';

const DATE = '20270109';
const SALES = cases.sales.map((sale, index) => ({
  ...sale,
  counter: index + 1,
  receiptNo: `B1-${DATE}-000${index + 1}`,
}));

test.each(cases.searches)('searches by $name', ({ text, expectedCounters }) => {
  const search = text.replace('{date}', DATE).replace('{monthAndDay}', DATE.slice(4));

  const matches = SALES.filter((sale) => matchesSaleSearch(sale, search));

  expect(matches.map(({ counter }) => counter)).toEqual(expectedCounters);
});

test('finds a pending sale by its provisional number', () => {
  const sale = { ...SALES[1], receiptNo: null };

  expect(matchesSaleSearch(sale, `B1-${DATE}-9F3A11C2`)).toBe(true);
});
