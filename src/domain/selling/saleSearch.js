// The rules of the server's `transactions/search.py`. Both run `test-cases/search-cases.json`.
import { getSaleReference } from './receiptNumber';

const RECEIPT_NUMBER_PATTERN = /^[A-Z0-9]+-\d{8}(?:-([0-9A-F]*))?$/;
const COUNTER_PATTERN = /^\d{1,12}$/;
const REFERENCE_PREFIX_PATTERN = /^[0-9A-F]{4,8}$/;

function matchesCounter({ receiptNo }, text) {
  return COUNTER_PATTERN.test(text) && Number(receiptNo?.split('-').pop()) === Number(text);
}

/** Digits alone are a counter, unless they are a whole reference. */
function matchesReference(sale, text) {
  const reference = getSaleReference(sale);
  if (COUNTER_PATTERN.test(text)) return text === reference;
  return REFERENCE_PREFIX_PATTERN.test(text) && reference.startsWith(text);
}

/** Matches `B1-20250301-0007`, `B1-20250301-9F3A11C2`, `B1-20250301`, `7` or `9F3A11C2`. */
export function matchesSaleSearch(sale, search) {
  const text = search.trim().replace(/^#/, '').toUpperCase();
  const receiptNumber = RECEIPT_NUMBER_PATTERN.exec(text);
  if (!receiptNumber) return matchesCounter(sale, text) || matchesReference(sale, text);

  const [, suffix] = receiptNumber;
  if (!suffix) return sale.receiptNo?.startsWith(text) ?? false;
  // A provisional number matches by its reference alone: the server may have replaced its date.
  return sale.receiptNo === text || matchesReference(sale, suffix);
}
