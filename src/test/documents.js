import { buildSaleReceipt } from '../domain/selling/receipt';
import { createI18n } from '../i18n/createI18n';
import { BRANCH, buildTransaction, BUSINESS } from './builders';

export function buildDocumentContext({ business, branch, language = 'en' } = {}) {
  return {
    business: { ...BUSINESS, ...business },
    branch: { ...BRANCH, ...branch },
    t: createI18n(language).t,
    language,
  };
}

export function buildReceipt(saleFields, contextFields) {
  return buildSaleReceipt({
    ...buildDocumentContext(contextFields),
    sale: buildTransaction(saleFields),
  });
}

/** Returns the rows of `document` as an object from label to value. */
export function getRows(document) {
  const rows = document.blocks.filter(({ type }) => type === 'row');
  return Object.fromEntries(rows.map(({ text, value }) => [text, value]));
}

export function getCenteredTexts(document) {
  return document.blocks.filter(({ type }) => type === 'centered').map(({ text }) => text);
}
