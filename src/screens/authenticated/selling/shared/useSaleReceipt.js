import { useDocumentContext } from '../../../../containers/documents/useDocumentContext';
import { markAsCopy } from '../../../../domain/receiptBlocks';
import { buildSaleReceipt } from '../../../../domain/selling/receipt';
import { useCustomer } from '../../../../hooks/customers';

/** Returns the props of `DocumentActions` for the receipt of `sale`. */
export function useSaleReceipt(sale, { isCopy = false } = {}) {
  const context = useDocumentContext(sale.branchId);
  const customer = useCustomer(sale.customerId);
  const document = buildSaleReceipt({ ...context, sale });
  return {
    document: isCopy ? markAsCopy(document, context.t) : document,
    whatsAppPhone: customer?.phone,
  };
}
