const COMBINING_MARKS = /[\u0300-\u036f]/g;
// ASCII punctuation, then the typographic dashes and quotes that phone keyboards substitute.
const PUNCTUATION = /[!-/:-@[-`{-~\u2010-\u2027]/g;
const RECEIPT_NUMBERS = /\b[A-Z\d]+-\d{8}(-[A-Z\d]+)+/g;
const WORD_JOINER = '\u2060';

// Hermes creates a native collator for every call of `localeCompare`, so sorting shares this one.
const COLLATOR = new Intl.Collator();

export function compareTexts(first, second) {
  return COLLATOR.compare(first, second);
}

export function compareNames(first, second) {
  return compareTexts(first.name, second.name);
}

/** Lowercases `text` and removes accents, punctuation and repeated spaces. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(PUNCTUATION, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns whether `text` contains every word of `query`, in any order. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}

/** Returns the `records` that have `name`, ignoring case, accents, punctuation and spacing. */
export function filterByName(records, name) {
  const normalizedName = normalizeSearchText(name);
  if (normalizedName === '') return [];
  return records.filter((record) => normalizeSearchText(record.name) === normalizedName);
}

export function getInitials(name) {
  const words = name.replace(PUNCTUATION, '').split(/\s+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter.toUpperCase())
    .join('');
}

/** Joins the non-empty `details` into one line of metadata. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/**
 * Keeps each receipt number in `text` on one line, with an invisible character after its hyphens.
 * The result is for display only, since a search for it would match no receipt.
 */
export function preventReceiptNumberBreaks(text) {
  return text.replace(RECEIPT_NUMBERS, (number) => number.replace(/-/g, `-${WORD_JOINER}`));
}
