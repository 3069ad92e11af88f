import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_REGION = 'ID';
const INDONESIA_PREFIX = '+62';

// Includes the typographic hyphens and direction marks of a number copied from a contact card.
const SEPARATORS = /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const MISSING_PLUS = /^(?:00|(?=62))/;
const TRUNK_ZERO = /^(?:\+62)?0/;
// The library would also pick a number out of other text.
const DIALED_NUMBER = /^\+?\d{7,18}$/;
// The country code, the trunk zero, or a mobile number whose zero a spreadsheet dropped.
const INDONESIAN_START = /^(?:\+62|0|8)/;
// What release 1.0 stored and queued, whether or not the library knows the number's range.
const STORED_NUMBER = /^\+(?:62[1-9]\d{6,12}|(?!62)[1-9]\d{7,14})$/;

const parseNumber = (text) => parsePhoneNumberFromString(text, DEFAULT_REGION);

/** Reads `digits` as an Indonesian number and as a foreign one, and returns the likelier. */
function chooseNumber(digits) {
  const isIndonesian = INDONESIAN_START.test(digits);
  const readings = isIndonesian ? [digits, `+${digits}`] : [`+${digits}`, digits];
  const validNumber = readings.map(parseNumber).find((number) => number?.isValid());
  if (validNumber || !isIndonesian) return validNumber;
  return parseNumber(digits.replace(TRUNK_ZERO, INDONESIA_PREFIX));
}

/** Returns `text` in E.164 form, or null if it is not a phone number. */
export function normalizePhone(text) {
  const digits = text.replace(SEPARATORS, '').replace(MISSING_PLUS, '+');
  if (STORED_NUMBER.test(digits)) return digits;
  const phone = DIALED_NUMBER.test(digits) && chooseNumber(digits)?.number;
  return phone && STORED_NUMBER.test(phone) ? phone : null;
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
