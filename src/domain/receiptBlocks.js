/**
 * The document model behind the preview, the thermal printer, the PDF and WhatsApp.
 *
 * @typedef {object} Block
 * @property {'centered' | 'row' | 'divider' | 'qrCode'} type
 * @property {string} [text]
 * @property {string} [value] The right-aligned part of a row.
 * @property {boolean} [isBold]
 * @property {boolean} [isLarge]
 * @property {boolean} [isIndented]
 *
 * @typedef {object} ReceiptDocument
 * @property {string} title
 * @property {string} fileName Without an extension.
 * @property {Block[]} blocks
 * @property {boolean} [isProvisional] The server has yet to confirm the content.
 * @property {boolean} [isCopy]
 */

export const DIVIDER = { type: 'divider' };

export function createHeading(text) {
  return { type: 'centered', text: text.toUpperCase(), isBold: true, isLarge: true };
}

export function createCenteredText(text) {
  return { type: 'centered', text };
}

export function createStamp(text) {
  return { type: 'centered', text: `[ ${text.toUpperCase()} ]`, isBold: true };
}

export function createQrCodeBlock(url) {
  return { type: 'qrCode', text: url };
}

export function createRow(label, value, { isBold = false } = {}) {
  return { type: 'row', text: label, value, isBold };
}

export function createSectionTitle(text) {
  return createRow(text, '', { isBold: true });
}

export function createDetail(text) {
  return { ...createRow(text, ''), isIndented: true };
}

/** Flattens `sections` with dividers between them, dropping falsy blocks and empty sections. */
export function joinSections(sections) {
  return sections
    .map((blocks) => blocks.filter(Boolean))
    .filter((blocks) => blocks.length > 0)
    .flatMap((blocks, index) => (index === 0 ? blocks : [DIVIDER, ...blocks]));
}

export function createHeaderBlocks(business, branch) {
  return [
    createHeading(business.name),
    createCenteredText(branch.name),
    branch.address && createCenteredText(branch.address),
  ];
}

export function markAsCopy(document, t) {
  if (document.isCopy) return document;
  return {
    ...document,
    isCopy: true,
    blocks: [createStamp(t('receipt:copy')), ...document.blocks],
  };
}
