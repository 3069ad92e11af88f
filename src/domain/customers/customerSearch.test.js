import { array, assert, property, string } from 'fast-check';

import { buildCustomer } from '../../test/builders';
import { buildCustomerIndex, getAbsenceCutoff, searchCustomers } from './customerSearch';

const CUSTOMERS = [
  buildCustomer({ name: 'Santi' }),
  buildCustomer({ name: 'budi Santoso', phone: '+6281234567890' }),
  buildCustomer({ name: 'Ma’ruf Abdul Rahman', phone: '+6590000001' }),
  buildCustomer({ name: 'Émir' }),
  buildCustomer({ name: 'Yoga', archived: true }),
];

function searchNames(options, customers = CUSTOMERS) {
  return searchCustomers(buildCustomerIndex(customers), options).map(({ name }) => name);
}

test('sorts active customers by name, ignoring case and accents', () => {
  expect(searchNames({})).toEqual(['budi Santoso', 'Émir', 'Ma’ruf Abdul Rahman', 'Santi']);
});

test.each([
  ['BUDI', 'budi Santoso'],
  ['santoso, budi', 'budi Santoso'],
  ['emir', 'Émir'],
  ['maruf', 'Ma’ruf Abdul Rahman'],
  ["ma'ruf", 'Ma’ruf Abdul Rahman'],
  ['abdul-rahman', 'Ma’ruf Abdul Rahman'],
  ['0812-3456', 'budi Santoso'],
  ['+62 812 3456 7890', 'budi Santoso'],
  ['\u202a+62\u00a0812\u20113456\u20117890\u202c', 'budi Santoso'],
  ['+62 (0)812 3456 7890', 'budi Santoso'],
  ['0062 812.3456.7890', 'budi Santoso'],
  ['62081234567890', 'budi Santoso'],
  ['81234567890', 'budi Santoso'],
  ['\u2066+62 812\u200b3456\u2069', 'budi Santoso'],
  ['0065 9000 0001', 'Ma’ruf Abdul Rahman'],
  ['budi 7890', 'budi Santoso'],
  ['+65 9000', 'Ma’ruf Abdul Rahman'],
])('the query "%s" finds %s', (query, expectedName) => {
  expect(searchNames({ query })).toEqual([expectedName]);
});

test.each([
  ['sa', 'santo'],
  ['santo', 'sa'],
  ['budi', 'emir'],
  ['62081', '62081234567890'],
])('a search for "%s" does not affect the next one, for "%s"', (previousQuery, query) => {
  const index = buildCustomerIndex(CUSTOMERS);
  searchCustomers(index, { query: previousQuery });

  const names = searchCustomers(index, { query }).map(({ name }) => name);

  expect(names).toEqual(searchNames({ query }));
});

test('matches the digit groups of a phone only in order', () => {
  expect(searchNames({ query: '0812 7890' })).toEqual([]);
});

test('lists names that start with the query first', () => {
  expect(searchNames({ query: 'sant' })).toEqual(['Santi', 'budi Santoso']);
});

test('a query finds archived customers, after the active ones', () => {
  const customers = [...CUSTOMERS, buildCustomer({ name: 'Prayoga' })];

  expect(searchNames({ query: 'yoga' }, customers)).toEqual(['Prayoga', 'Yoga']);
});

test('lists archived customers on request', () => {
  expect(searchNames({ archived: true })).toEqual(['Yoga']);
});

describe('customers not seen for 30 days', () => {
  const lastSeenBy = getAbsenceCutoff(new Date('2027-01-31T00:00:00Z'), 30);
  const createdAt = '2026-01-01T00:00:00Z';

  test('are those whose last visit is at least that old', () => {
    const customers = [
      buildCustomer({ name: 'Absent', createdAt, lastVisitAt: '2027-01-01T00:00:00Z' }),
      buildCustomer({ name: 'Recent', createdAt, lastVisitAt: '2027-01-02T00:00:00Z' }),
    ];

    expect(searchNames({ lastSeenBy }, customers)).toEqual(['Absent']);
  });

  test('exclude those who never visited', () => {
    expect(searchNames({ lastSeenBy }, [buildCustomer({ createdAt })])).toEqual([]);
  });
});

test('an update creates an entry only for the changed customer', () => {
  const previousIndex = buildCustomerIndex(CUSTOMERS);
  const changedCustomer = { ...CUSTOMERS[0], pointsBalance: 5 };

  const index = buildCustomerIndex([changedCustomer, ...CUSTOMERS.slice(1)], previousIndex);

  const newEntries = index.filter((entry) => !previousIndex.includes(entry));
  expect(newEntries.map((entry) => entry.customer)).toEqual([changedCustomer]);
});

test('an updated index equals one built from scratch', () => {
  const customerList = array(string({ maxLength: 3 }).map((name) => buildCustomer({ name })));

  assert(
    property(customerList, customerList, customerList, (kept, removed, added) => {
      const previousIndex = buildCustomerIndex([...removed, ...kept]);
      const customers = [...added, ...kept];

      expect(buildCustomerIndex(customers, previousIndex)).toEqual(buildCustomerIndex(customers));
    }),
    { seed: 1 },
  );
});
