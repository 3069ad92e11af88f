import { buildSaleReceipt } from '../../../../domain/receipt';
import { markAsCopy } from '../../../../domain/receiptBlocks';
import { useCustomer } from '../../../../stores/recordHooks';
import { useDocumentContext } from './useDocumentContext';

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
