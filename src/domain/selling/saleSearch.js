// The rules of the server's `transactions/search.py`. Both run `test-cases/search-cases.json`.
import { matchesSearch, normalizeSearchText } from '../text';
import { getSaleReference } from './receiptNumber';

const COUNTER_PATTERN = /^\d{1,12}$/;
const NUMBER_PART_PATTERN = /^(?=.*\d)(?=.*-)[A-Z0-9-]{4,}$/;
const REFERENCE_PREFIX_PATTERN = /^[0-9A-F]{4,8}$/;
const DASHES = /[\u2010-\u2015]/g;
const MIN_COUNTER_PART_LENGTH = 3;

function matchesDigits({ receiptNo }, digits) {
  if (!receiptNo) return false;
  const [, date, counter] = receiptNo.split('-');
  const isCounterPart = digits.length >= MIN_COUNTER_PART_LENGTH && counter.includes(digits);
  return isCounterPart || Number(counter) === Number(digits) || date === digits;
}

/** Digits alone are a counter, unless they are a whole reference. */
function matchesReference(sale, text) {
  const reference = getSaleReference(sale);
  if (COUNTER_PATTERN.test(text)) return text === reference;
  return REFERENCE_PREFIX_PATTERN.test(text) && reference.startsWith(text);
}

function matchesCustomerName({ customerName }, text) {
  const words = normalizeSearchText(text.replace(/[-.,/]/g, ' '));
  return Boolean(customerName && words) && matchesSearch(customerName, words);
}

/** Matches a receipt number or part of one, a provisional number, a reference or a customer. */
export function matchesSaleSearch(sale, search) {
  const text = search.trim().replace(/^#/, '').replace(DASHES, '-').toUpperCase();
  if (COUNTER_PATTERN.test(text)) return matchesDigits(sale, text) || matchesReference(sale, text);
  if (!NUMBER_PART_PATTERN.test(text)) {
    return matchesReference(sale, text) || matchesCustomerName(sale, text);
  }
  // A provisional number matches by its reference alone: the server may have replaced its date.
  return Boolean(sale.receiptNo?.includes(text)) || matchesReference(sale, text.split('-').pop());
}
