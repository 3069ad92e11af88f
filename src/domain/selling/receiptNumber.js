const REFERENCE_LENGTH = 8;

/** Returns the code that identifies a sale both before and after the server numbers it. */
export function getSaleReference(sale) {
  return sale.clientId.slice(0, REFERENCE_LENGTH).toUpperCase();
}

/** Returns the server's receipt number, or until it exists a provisional one. */
export function getReceiptNumber(sale, branch) {
  if (sale.receiptNo) return sale.receiptNo;
  return `${branch.code}-${sale.businessDate.replace(/-/g, '')}-${getSaleReference(sale)}`;
}
