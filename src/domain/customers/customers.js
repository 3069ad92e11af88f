import { normalizePhone } from '../phone';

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

export function findCustomerByPhone(customers, phoneText, excludedCustomerId) {
  const phone = normalizePhone(phoneText);
  if (!phone) return undefined;
  const matches = customers.filter(
    (customer) => customer.phone === phone && customer.id !== excludedCustomerId,
  );
  return matches.find((customer) => !customer.archived) ?? matches[0];
}

export function listVisitBarberNames(visit) {
  return [...new Set(visit.lines.map((line) => line.barberName).filter(Boolean))];
}
