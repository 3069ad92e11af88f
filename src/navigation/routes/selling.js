export const SELLING_SCREENS = {
  Cart: () => require('../../screens/authenticated/selling/Cart').CartScreen,
  Payment: () => require('../../screens/authenticated/selling/Payment').PaymentScreen,
  Receipt: () => require('../../screens/authenticated/selling/Receipt').ReceiptScreen,
  RefundForm: () => require('../../screens/authenticated/selling/RefundForm').RefundFormScreen,
  RefundReceipt: () =>
    require('../../screens/authenticated/selling/RefundReceipt').RefundReceiptScreen,
  SaleCorrection: () =>
    require('../../screens/authenticated/selling/SaleCorrection').SaleCorrectionScreen,
  TransactionDetail: () =>
    require('../../screens/authenticated/selling/TransactionDetail').TransactionDetailScreen,
  Transactions: () =>
    require('../../screens/authenticated/selling/Transactions').TransactionsScreen,
  VoidSale: () => require('../../screens/authenticated/selling/VoidSale').VoidSaleScreen,
};
