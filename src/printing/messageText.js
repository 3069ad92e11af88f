const FORMATTERS_BY_BLOCK_TYPE = {
  centered: ({ text }) => text,
  row: ({ text, value }) => (value ? `${text}: ${value}` : text),
  divider: () => '',
  qrCode: ({ text }) => text,
};

/**
 * Formats `document` for a chat message, whose proportional font rules out aligned columns.
 * @param {import('../domain/receiptBlocks').ReceiptDocument} document
 */
export function formatMessageText(document) {
  return document.blocks.map((block) => FORMATTERS_BY_BLOCK_TYPE[block.type](block)).join('\n');
}
