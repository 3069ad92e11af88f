import { RefundFormScreen } from '../../screens/authenticated/selling/RefundForm';
import { RefundReceiptScreen } from '../../screens/authenticated/selling/RefundReceipt';
import { SaleCorrectionScreen } from '../../screens/authenticated/selling/SaleCorrection';
import { VoidSaleScreen } from '../../screens/authenticated/selling/VoidSale';
import { CartScreen } from '../../screens/authenticated/selling/Cart';
import { PaymentScreen } from '../../screens/authenticated/selling/Payment';
import { ReceiptScreen } from '../../screens/authenticated/selling/Receipt';
import { TransactionDetailScreen } from '../../screens/authenticated/selling/TransactionDetail';
import { TransactionsScreen } from '../../screens/authenticated/selling/Transactions';

export const SELLING_SCREENS = {
  Cart: CartScreen,
  Payment: PaymentScreen,
  Receipt: ReceiptScreen,
  RefundForm: RefundFormScreen,
  RefundReceipt: RefundReceiptScreen,
  SaleCorrection: SaleCorrectionScreen,
  TransactionDetail: TransactionDetailScreen,
  Transactions: TransactionsScreen,
  VoidSale: VoidSaleScreen,
};
