import { normalizePhone } from '../phone';
import { normalizeSearchText } from '../text';

const PHONE_LIKE_TEXT = /^[\s+(]*\d[\d\s().-]*$/;

/** Returns the form values of a new customer, with `query` as their name or their phone. */
export function createCustomerDraft(query = '') {
  const fieldName = PHONE_LIKE_TEXT.test(query) ? 'phone' : 'name';
  return { name: '', phone: '', notes: '', [fieldName]: query.trim() };
}

/** Returns form values as the server stores them, so that an unsynced customer looks the same. */
export function normalizeCustomerValues({ name, phone, notes }) {
  return { name: name.trim(), phone: normalizePhone(phone), notes: notes.trim() };
}

/** Only a customer who is still in the outbox has a `syncStatus`. */
export function isOnServer(customer) {
  return (customer.syncStatus ?? 'synced') === 'synced';
}

export function findCustomerByPhone(customers, phoneText, excludedCustomerId) {
  const phone = normalizePhone(phoneText);
  if (!phone) return undefined;
  const matches = customers.filter(
    (customer) => customer.phone === phone && customer.id !== excludedCustomerId,
  );
  return matches.find((customer) => !customer.archived) ?? matches[0];
}

/** Returns the customer with `customerId`, or the one whom they were merged into, or null. */
export function resolveCustomer(customers, customerId) {
  if (!customerId) return null;
  // A customer who is in the outbox, or was pulled by release 1.0, has no `mergedIds`.
  const isMatch = ({ id, mergedIds }) => id === customerId || mergedIds?.includes(customerId);
  return customers.find(isMatch) ?? null;
}

/** Returns the other customers with the phone of `customer`, and then those with their name. */
export function listLikelyDuplicates(customers, customer) {
  const name = normalizeSearchText(customer.name);
  const others = customers.filter(({ id }) => id !== customer.id);
  const phoneMatches = others.filter(({ phone }) => phone && phone === customer.phone);
  const nameMatches = others.filter((other) => normalizeSearchText(other.name) === name);
  return [...new Set([...phoneMatches, ...nameMatches])];
}
