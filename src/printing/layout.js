const INDENT = '  ';

/**
 * @typedef {object} Line One line of fixed-width output.
 * @property {string} text
 * @property {string} value The right-aligned part, or ''.
 * @property {boolean} [isCentered]
 * @property {boolean} [isBold]
 * @property {boolean} [isLarge]
 * @property {boolean} [isQrCode] `text` is the code's content, of any length.
 */

function splitLongWord(word, columnCount) {
  return word.match(new RegExp(`.{1,${columnCount}}`, 'gu')) ?? [];
}

function wrapParagraph(paragraph, columnCount) {
  const words = paragraph.split(/\s+/).flatMap((word) => splitLongWord(word, columnCount));
  const lines = [];
  let currentLine = '';
  for (const word of words) {
    const extendedLine = currentLine ? `${currentLine} ${word}` : word;
    if (currentLine && extendedLine.length > columnCount) {
      lines.push(currentLine);
      currentLine = word;
    } else {
      currentLine = extendedLine;
    }
  }
  return [...lines, currentLine];
}

function wrapText(text, columnCount) {
  return text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, columnCount));
}

function layOutRow({ text, value, isIndented }, columnCount) {
  const indent = isIndented ? INDENT : '';
  const valueLines = wrapText(value, columnCount);
  const labelColumnCount = columnCount - indent.length - (value ? value.length + 1 : 0);
  // An amount always stays beside its label. Only a long value, such as a name, moves below.
  const fitsBesideLabel =
    value.length <= columnCount / 2 || Math.max(text.length, 1) <= labelColumnCount;

  if (fitsBesideLabel && valueLines.length === 1) {
    return wrapText(text, labelColumnCount).map((line, index) => ({
      text: indent + line,
      value: index === 0 ? valueLines[0] : '',
    }));
  }
  return [
    ...wrapText(text, columnCount).map((line) => ({ text: line, value: '' })),
    ...valueLines.map((line) => ({ text: '', value: line })),
  ];
}

function layOutCenteredText({ text }, columnCount) {
  return wrapText(text, columnCount).map((line) => ({ text: line, value: '', isCentered: true }));
}

function layOutDivider(block, columnCount) {
  return [{ text: '-'.repeat(columnCount), value: '' }];
}

const LAYOUTS_BY_BLOCK_TYPE = {
  row: layOutRow,
  centered: layOutCenteredText,
  divider: layOutDivider,
  qrCode: ({ text }) => [{ text, value: '', isQrCode: true }],
};

/**
 * Wraps `blocks` so that no line exceeds `columnCount` characters.
 * @returns {Line[]}
 */
export function layOutBlocks(blocks, columnCount) {
  return blocks.flatMap((block) => {
    const { type, isBold = false, isLarge = false } = block;
    const lines = LAYOUTS_BY_BLOCK_TYPE[type](block, columnCount);
    return lines.map((line) => ({ ...line, isBold, isLarge }));
  });
}
