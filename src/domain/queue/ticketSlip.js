import {
  createCenteredText,
  createHeaderBlocks,
  createHeading,
  createQrCodeBlock,
  joinSections,
} from '../receiptBlocks';

/** @returns {import('../receiptBlocks').ReceiptDocument} */
export function buildTicketSlip({ ticket, url, arrivalText, business, branch, t }) {
  const title = t('queue:ticketNumber', { number: ticket.number });
  const blocks = joinSections([
    createHeaderBlocks(business, branch),
    [createHeading(title), createCenteredText(arrivalText)],
    [createCenteredText(t('pages:slipHint')), createQrCodeBlock(url)],
  ]);
  return { title, fileName: `ticket-${ticket.date}-${ticket.number}`, blocks };
}
