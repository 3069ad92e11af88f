import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './locales/en';
import { id } from './locales/id';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const PLURAL_SUFFIX = /_(zero|one|other)$/;

/** Returns `[key, text]` for each text in `resources`, with dotted keys and no plural suffix. */
function flattenTexts(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key.replace(PLURAL_SUFFIX, ''), value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(resources) {
  return [...new Set(flattenTexts(resources).map(([key]) => key))].sort();
}

function listPlaceholders(resources) {
  const placeholders = flattenTexts(resources).flatMap(([key, text]) =>
    (text.match(/{{(?!count}}).+?}}/g) ?? []).map((name) => `${key} ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

function findMatches(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

const DEFINED_KEYS = new Set(listKeys(en));

/** A module that receives `t` as an argument names no namespace, so any namespace may match. */
function findUndefinedKeys(source) {
  // With a `keyPrefix`, the full key is known only at run time.
  if (source.includes('keyPrefix')) {
    return [];
  }
  const declaredNamespaces = findMatches(source, /useTranslation\('?(\w*)'?\)/g).map(
    (namespace) => namespace || 'common',
  );
  const namespaces = declaredNamespaces.length > 0 ? declaredNamespaces : Object.keys(en);
  const isDefined = (key) =>
    key.includes(':')
      ? DEFINED_KEYS.has(key.replace(':', '.'))
      : namespaces.some((namespace) => DEFINED_KEYS.has(`${namespace}.${key}`));
  return findMatches(source, /\bt\(\s*'([^']+)'/g).filter((key) => !isDefined(key));
}

test.each(Object.keys(en))('both languages have the same keys in %s', (namespace) => {
  expect(listKeys(id[namespace])).toEqual(listKeys(en[namespace]));
});

test.each(Object.keys(en))('both languages have the same placeholders in %s', (namespace) => {
  expect(listPlaceholders(id[namespace])).toEqual(listPlaceholders(en[namespace]));
});

test('every literal key in the source has a text', () => {
  const fileNames = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((fileName) =>
    /(?<!\.test)\.jsx?$/.test(fileName),
  );

  const undefinedKeys = fileNames.flatMap((fileName) => {
    const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
    return findUndefinedKeys(source).map((key) => `${fileName}: ${key}`);
  });

  expect(undefinedKeys).toEqual([]);
});
