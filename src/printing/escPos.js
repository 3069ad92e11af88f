import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

import { layOutBlocks } from './layout';

const COLUMN_COUNTS_BY_PAPER_WIDTH_MM = { 58: 32, 80: 48 };
/** Moves the last printed line past the tear bar or cutter. */
const FEED_LINE_COUNT = 4;

/** A code of up to 200 characters then fits the 384 dots of 58 mm paper. */
const QR_MODULE_DOT_COUNT = 6;

const ASCII_REPLACEMENTS = [
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/[−–—·•]/g, '-'],
  [/×/g, 'x'],
  [/\t/g, ' '],
];

/**
 * Reduces `text` to printable ASCII and line feeds. Printers disagree on code pages, and would
 * execute a control character as a command.
 */
function convertToAscii(text = '') {
  return ASCII_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFKD'),
  ).replace(/[^ -~\n]/g, '');
}

function padLine({ text, value, isCentered }, columnCount) {
  if (isCentered) return ' '.repeat(Math.floor((columnCount - text.length) / 2)) + text;
  return value ? text.padEnd(columnCount - value.length) + value : text;
}

/**
 * @param {import('../domain/receiptBlocks').ReceiptDocument} document
 * @param {58 | 80} paperWidthMm
 * @returns {Uint8Array}
 */
export function encodeEscPos(document, paperWidthMm) {
  const columnCount = COLUMN_COUNTS_BY_PAPER_WIDTH_MM[paperWidthMm];
  const asciiBlocks = document.blocks.map((block) => ({
    ...block,
    text: convertToAscii(block.text),
    value: convertToAscii(block.value),
  }));

  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: columnCount,
    feedBeforeCut: FEED_LINE_COUNT,
    newline: '\n',
  }).initialize();
  for (const line of layOutBlocks(asciiBlocks, columnCount)) {
    if (line.isQrCode) {
      encoder.align('center').qrcode(line.text, { size: QR_MODULE_DOT_COUNT }).align('left');
      continue;
    }
    encoder
      .bold(line.isBold)
      .height(line.isLarge ? 2 : 1)
      .line(padLine(line, columnCount));
  }
  return encoder.cut('partial').encode();
}
