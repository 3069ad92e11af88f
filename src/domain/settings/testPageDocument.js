import {
  createCenteredText,
  createHeaderBlocks,
  createRow,
  createStamp,
  joinSections,
} from '../receiptBlocks';

/** @returns {import('../receiptBlocks').ReceiptDocument} */
export function buildTestPageDocument({ printer, business, branch, t }) {
  const title = t('printer:testPrint');
  const blocks = joinSections([
    createHeaderBlocks(business, branch),
    [
      createStamp(title),
      createRow(t('printer:title'), printer.name),
      createRow(t('printer:paperWidth'), `${printer.paperWidthMm} mm`),
    ],
    [createCenteredText(t('printer:testPageHint'))],
  ]);
  return { title, fileName: 'test-page', blocks };
}
