import { CartScreen } from '../../screens/authenticated/selling/Cart';
import { PaymentScreen } from '../../screens/authenticated/selling/Payment';
import { ReceiptScreen } from '../../screens/authenticated/selling/Receipt';
import { TransactionDetailScreen } from '../../screens/authenticated/selling/TransactionDetail';
import { TransactionsScreen } from '../../screens/authenticated/selling/Transactions';

export const SELLING_SCREENS = {
  Cart: CartScreen,
  Payment: PaymentScreen,
  Receipt: ReceiptScreen,
  TransactionDetail: TransactionDetailScreen,
  Transactions: TransactionsScreen,
};
