// An index is an array of entries sorted by name. Each entry holds the precomputed keys of one
// customer, so a search is one pass of substring checks.
import { millisecondsInDay } from 'date-fns/constants';

import { getNationalPhone, normalizePhone } from '../phone';
import { normalizeSearchText } from '../text';

function createEntry(customer) {
  const name = normalizeSearchText(customer.name);
  const phones = customer.phone ? [customer.phone, getNationalPhone(customer.phone)] : [];
  return {
    customer,
    name,
    searchText: [name, ...phones].join(' '),
    isArchived: customer.archived,
    // Someone who never visited is never absent.
    lastSeenTime: customer.lastVisitAt ? Date.parse(customer.lastVisitAt) : Infinity,
  };
}

// The keys have no case or accents, so they sort without the much slower `localeCompare`.
function compareKeys(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

// The id gives customers with the same name a fixed order.
function compareEntries(first, second) {
  return compareKeys(first.name, second.name) || compareKeys(first.customer.id, second.customer.id);
}

function mergeSortedEntries(entries, addedEntries) {
  const mergedEntries = [];
  let nextIndex = 0;
  for (const addedEntry of addedEntries) {
    while (nextIndex < entries.length && compareEntries(entries[nextIndex], addedEntry) < 0) {
      mergedEntries.push(entries[nextIndex]);
      nextIndex += 1;
    }
    mergedEntries.push(addedEntry);
  }
  return mergedEntries.concat(entries.slice(nextIndex));
}

/** Returns the index of `customers`. Only records that `previousIndex` lacks are keyed and sorted. */
export function buildCustomerIndex(customers, previousIndex = []) {
  const unindexedCustomers = new Set(customers);
  const keptEntries = previousIndex.filter((entry) => unindexedCustomers.has(entry.customer));
  keptEntries.forEach((entry) => unindexedCustomers.delete(entry.customer));
  const addedEntries = Array.from(unindexedCustomers, createEntry).sort(compareEntries);
  return mergeSortedEntries(keptEntries, addedEntries);
}

/** Punctuation separates words, except that the digit groups of a phone number are one word. */
function splitQuery(query) {
  return normalizeSearchText(query.replace(/[-.,/\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ' '))
    .replace(/(\d) (?=\d)/g, '$1')
    .split(' ');
}

/** Maps an array of entries to the `{ word, matches }` of its last `filterByWord` call. */
const lastFilters = new WeakMap();

/** Keeps the entries that contain `word`, or its stored form if it is a phone number. */
function filterByWord(entries, word) {
  const phone = normalizePhone(word);
  const lastFilter = lastFilters.get(entries);
  // A longer word matches a subset of the last matches, but its stored form may not.
  const isNarrower = lastFilter && !phone && word.startsWith(lastFilter.word);
  const matches = (isNarrower ? lastFilter.matches : entries).filter(
    ({ searchText }) => searchText.includes(word) || (phone && searchText.includes(phone)),
  );
  lastFilters.set(entries, { word, matches });
  return matches;
}

/** Puts the customers who have spent the most first, and then those with the most visits. */
export function compareByValue(first, second) {
  return second.totalSpent - first.totalSpent || second.visitCount - first.visitCount;
}

export function getAbsenceCutoff(now, dayCount) {
  return now.getTime() - dayCount * millisecondsInDay;
}

/**
 * Returns the customers whose name or phone contains every word of `query`, by name. Names that
 * start with the query come first, and archived customers last. A null `archived` takes both kinds.
 */
export function searchCustomers(
  index,
  { query = '', archived = query.trim() ? null : false, lastSeenBy = Infinity },
) {
  const words = splitQuery(query);
  const prefix = words.join(' ');
  const entries = words.reduce(filterByWord, index);
  const prefixMatches = [];
  const otherMatches = [];
  const archivedMatches = [];
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex += 1) {
    const { customer, searchText, isArchived, lastSeenTime } = entries[entryIndex];
    if ((archived !== null && isArchived !== archived) || lastSeenTime > lastSeenBy) continue;
    if (isArchived) archivedMatches.push(customer);
    else (searchText.startsWith(prefix) ? prefixMatches : otherMatches).push(customer);
  }
  return prefixMatches.concat(otherMatches, archivedMatches);
}
