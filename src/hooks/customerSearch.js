import { millisecondsInHour } from 'date-fns/constants';

import {
  buildCustomerIndex,
  compareByValue,
  getAbsenceCutoff,
  searchCustomers,
} from '../domain/customers/customerSearch';
import { useCustomers } from './customers';
import { useRuntime } from './runtime';
import { useNow } from './useNow';

// One index per records store outlives the screens, so opening a picker does not rebuild it.
const cachedIndexes = new WeakMap();

function getCustomerIndex(recordsStore, customers) {
  const cached = cachedIndexes.get(recordsStore);
  if (cached?.customers === customers) return cached.index;
  const index = buildCustomerIndex(customers, cached?.index);
  cachedIndexes.set(recordsStore, { customers, index });
  return index;
}

/**
 * Searches the customers on this device. `absentDayCount` keeps those not seen for that long,
 * the most valuable first.
 */
export function useCustomerSearch({ query, archived, absentDayCount }) {
  const { recordsStore } = useRuntime();
  const now = useNow(millisecondsInHour);
  const customers = useCustomers();

  const lastSeenBy = absentDayCount && getAbsenceCutoff(now, absentDayCount);
  const index = getCustomerIndex(recordsStore, customers);
  const matches = searchCustomers(index, { query, archived, lastSeenBy });
  return absentDayCount ? matches.sort(compareByValue) : matches;
}
