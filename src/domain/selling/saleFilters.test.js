import cases from '../../../test-cases/sale-filter-cases.json';
import { matchesSaleFilter } from './transactions';

const SALES = cases.sales.map(({ cashier, barbers, ...sale }, index) => ({
  ...sale,
  counter: index + 1,
  cashierId: cashier,
  lines: barbers.map((barberId) => ({ barberId })),
}));

test.each(cases.filters)('filters by $name', ({ params, expectedCounters }) => {
  const matches = SALES.filter((sale) => matchesSaleFilter(sale, params));

  expect(matches.map(({ counter }) => counter)).toEqual(expectedCounters);
});
