const INDONESIA_PREFIX = '+62';

// Includes the typographic hyphens and direction marks of a number copied from a contact card.
const SEPARATORS = /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// The country code, the trunk zero, both, or neither in front of a mobile number.
const INDONESIAN_START = /^(?:(?:\+|00)?620?|0|(?=8))/;
const E164_NUMBER = /^\+(?:62[1-9]\d{6,12}|(?!62)[1-9]\d{7,14})$/;

/**
 * Returns `text` in E.164 form, or null if it is not a phone number. A number without a country
 * code is Indonesian.
 */
export function normalizePhone(text) {
  const phone = text.replace(SEPARATORS, '').replace(INDONESIAN_START, INDONESIA_PREFIX);
  return E164_NUMBER.test(phone) ? phone : null;
}

/** Returns an E.164 `phone` as it is dialed in Indonesia. */
export function getNationalPhone(phone) {
  return phone.replace(INDONESIA_PREFIX, '0');
}

/** Returns an Indonesian number as `0812-0000-0001`, and any other number unchanged. */
export function formatPhone(phone) {
  if (!phone.startsWith(INDONESIA_PREFIX)) return phone;
  const digits = getNationalPhone(phone);
  return [digits.slice(0, 4), digits.slice(4, 8), digits.slice(8)].filter(Boolean).join('-');
}
